import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { type ExpenseDetail, useDeleteExpenseMutation } from '@/lib/api/generated';

type Props = { expense: ExpenseDetail; onDeleted: () => void };

export function DeleteExpenseButton({ expense, onDeleted }: Props) {
  const { t } = useTranslation('profitAndLoss', { keyPrefix: 'expenses' });
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteExpense, { error, isLoading }] = useDeleteExpenseMutation();

  const confirmDeletion = async () => {
    if (!(await deleteExpense({ expenseId: expense.id })).error) onDeleted();
  };

  return (
    <>
      <Button
        variant="dangerGhost"
        icon="trash-outline"
        label={t('delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        isLoading={isLoading}
        title={t('deleteTitle', { name: expense.name })}
        message={t('deleteMessage')}
        confirmLabel={t('deleteConfirm')}
        onConfirm={() => void confirmDeletion()}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorBanner error={error} />
      </ConfirmDialog>
    </>
  );
}
