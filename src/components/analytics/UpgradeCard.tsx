import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useHasAccess } from '@/hooks/useAccess';
import { navigate } from '@/navigation/navigate';

const FEATURES = [
  { name: 'attention', icon: 'alert-circle-outline', tone: 'negative' },
  { name: 'change', icon: 'swap-vertical-outline', tone: 'violet' },
  { name: 'netProfit', icon: 'document-text-outline', tone: 'positive' },
] as const;

/** Takes the place of the Dashboard's cards that need the Starter tier. */
export function UpgradeCard({ isUploadOnly }: { isUploadOnly: boolean }) {
  const { t } = useTranslation('analytics', { keyPrefix: 'upgrade' });
  const isOwner = useHasAccess({ role: 'owner' });
  return (
    <Card title={t('title')} style={{ flexGrow: 1 }}>
      {FEATURES.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} size={40} />}
          title={t(`${name}.title`)}
          subtitle={t(`${name}.detail`)}
        />
      ))}
      {isUploadOnly && (
        <AppText variant="caption" color="secondary">
          {t('uploadOnly')}
        </AppText>
      )}
      {isOwner ? (
        <Button
          variant="secondary"
          label={t('action')}
          onPress={() => navigate('Subscription', { requiredTier: 'starter' })}
        />
      ) : (
        <AppText variant="caption" color="secondary">
          {t('askOwner')}
        </AppText>
      )}
    </Card>
  );
}
