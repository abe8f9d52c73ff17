import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { type StrategyDetail, useDeleteStrategyMutation } from '@/lib/api/generated';

import { useCanToggle } from './useCanToggle';

type Props = { strategy: StrategyDetail; onDeleted: () => void };

/** Deleting switches the strategy's SKUs off, so it needs a connection like any switch. */
export function DeleteStrategyButton({ strategy, onDeleted }: Props) {
  const { t } = useTranslation(['repricer', 'common']);
  const canToggle = useCanToggle();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteStrategy, { error, isLoading }] = useDeleteStrategyMutation();
  const count = strategy.repriced_product_count;

  const confirmDeletion = async () => {
    if (!(await deleteStrategy({ strategyId: strategy.id })).error) onDeleted();
  };

  return (
    <>
      <Button
        variant="dangerGhost"
        icon="trash-outline"
        label={t('strategy.delete')}
        disabled={!canToggle}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        isLoading={isLoading}
        title={t('strategy.deleteTitle', { name: strategy.name })}
        message={count > 0 ? t('strategy.deleteMessage', { count }) : t('strategy.deleteUnused')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => void confirmDeletion()}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorBanner error={error} />
      </ConfirmDialog>
    </>
  );
}
