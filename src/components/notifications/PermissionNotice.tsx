import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import type { PushPermission } from '@/services/push/types';

import { PermissionCard } from './PermissionCard';

export function PermissionNotice({ permission }: { permission: PushPermission | null }) {
  const { t } = useTranslation('notifications');

  if (permission === 'undetermined') return <PermissionCard />;
  if (permission === 'unsupported') {
    return <Banner tone="info" icon="phone-portrait-outline" message={t('unsupported')} />;
  }
  if (permission !== 'denied') return null;
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="notifications-off-outline" tone="warning" size={44} />}
        title={t('denied.title')}
        subtitle={t('denied.message')}
      />
      <Row justify="end">
        <Button
          size="small"
          label={t('denied.action')}
          onPress={() => void Linking.openSettings()}
        />
      </Row>
    </Card>
  );
}
