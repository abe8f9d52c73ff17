import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { pushPermissionChanged } from '@/store/pushSlice';

/** Explains the notifications first, because iOS shows its permission prompt only once. */
export function PermissionCard({ onDismiss }: { onDismiss?: () => void }) {
  const { t } = useTranslation('notifications', { keyPrefix: 'prompt' });
  const { push } = useServices();
  const isCompact = useIsCompact();
  const dispatch = useAppDispatch();

  async function requestPermission() {
    dispatch(pushPermissionChanged(await push.requestPermission()));
    onDismiss?.();
  }

  const acceptButton = (
    <Button size="small" label={t('accept')} onPress={() => void requestPermission()} />
  );
  const dismissButton = onDismiss && (
    <Button size="small" variant="ghost" label={t('dismiss')} onPress={onDismiss} />
  );

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="notifications-outline" tone="accent" size={44} />}
        title={t('title')}
        subtitle={t('message')}
      />
      {isCompact ? (
        <Stack gap="xs">
          {acceptButton}
          {dismissButton}
        </Stack>
      ) : (
        <Row justify="end" wrap>
          {dismissButton}
          {acceptButton}
        </Row>
      )}
    </Card>
  );
}
