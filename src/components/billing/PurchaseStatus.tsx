import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Stack } from '@/components/common/Stack';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import type { Purchase } from '@/hooks/usePurchase';

type Props = { purchase: Purchase; onRestore: () => void; onStopWaiting: () => void };

export function PurchaseStatus({ purchase: { status, error }, onRestore, onStopWaiting }: Props) {
  const { t } = useTranslation('billing');

  if (status === 'opening') return null;
  if (status === 'failed') return <ErrorBanner error={error} />;
  if (status === 'cancelled') return <Banner tone="neutral" message={t('purchase.cancelled')} />;
  return (
    <Stack gap="sm">
      <Banner
        tone={status === 'waiting' ? 'info' : 'warning'}
        icon="time-outline"
        title={t(`purchase.${status}.title`)}
        message={t(`purchase.${status}.message`)}
      />
      <Button
        size="small"
        variant="secondary"
        label={t('purchase.enterOrder')}
        onPress={onRestore}
      />
      {status === 'waiting' && (
        <Button size="small" variant="ghost" label={t('purchase.stop')} onPress={onStopWaiting} />
      )}
    </Stack>
  );
}
