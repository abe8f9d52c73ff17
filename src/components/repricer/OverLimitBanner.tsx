import { Row } from '@/components/common/Row';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useKeepBestSellersMutation } from '@/lib/api/generated';

import { useCanSwitchOn } from './useCanToggle';

export function OverLimitBanner({ count, limit }: { count: number; limit: number }) {
  const { t } = useTranslation('repricer', { keyPrefix: 'limit' });
  const canSwitchOn = useCanSwitchOn();
  const [isConfirming, setIsConfirming] = useState(false);
  const [keepBestSellers, { error, isLoading }] = useKeepBestSellersMutation();

  const confirmSelection = async () => {
    if (!(await keepBestSellers()).error) setIsConfirming(false);
  };

  return (
    <>
      <Banner
        title={t('title', { limit })}
        message={t('message', { limit, excess: count - limit })}
      />
      <Row justify="end">
        <Button
          size="small"

          label={t('keep')}
          disabled={!canSwitchOn}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <ConfirmDialog
        isOpen={isConfirming}
        isLoading={isLoading}
        title={t('confirmTitle', { limit })}
        message={t('confirmMessage')}
        confirmLabel={t('keep')}
        onConfirm={() => void confirmSelection()}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorBanner error={error} />
      </ConfirmDialog>
    </>
  );
}
