import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';

const BENEFITS = [
  { name: 'campaigns', icon: 'bar-chart-outline', tone: 'info' },
  { name: 'wasted', icon: 'flame-outline', tone: 'negative' },
  { name: 'profit', icon: 'wallet-outline', tone: 'positive' },
] as const;

export function ConnectAdsPrompt({
  canConnect,
  isOwner,
}: {
  canConnect: boolean;
  isOwner: boolean;
}) {
  const { t } = useTranslation('ads');
  const note = isOwner ? t('connect.note') : t('connect.ownerOnly');
  return (
    <>
      <EmptyState
        icon="megaphone-outline"
        badgeIcon="link"
        title={t('connect.title')}
        message={t(canConnect ? 'connect.message' : 'errorCodes.ads_not_configured')}
      />
      <RowGroup>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`connect.benefits.${name}.title`)}
            subtitle={t(`connect.benefits.${name}.subtitle`)}
          />
        ))}
      </RowGroup>
      {canConnect && (
        <AppText variant="caption" color="secondary" align="center">
          {note}
        </AppText>
      )}
    </>
  );
}
