import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { showUndoToast } from '@/components/common/toast';
import { showFailure } from '@/components/purchasePlans/showFailure';
import { useCanEdit } from '@/hooks/useAccess';
import { type StockoutRow, useUpdateProductMutation } from '@/lib/api/generated';
import { formatDecimal, formatInteger, UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatAmounts, formatPool, formatPreciseDailyUnits } from '@/lib/inventory/format';
import { formatMoney } from '@/lib/money/format';

import { openForecast } from './openForecast';
import { formatStockoutDates } from './StockoutRows';

type Props = { row: StockoutRow; today: string; onClose: () => void };

/** The arithmetic behind one stock-out's lost revenue. */
export function StockoutSheet({ row, today, onClose }: Props) {
  const { t } = useTranslation('inventory', { keyPrefix: 'lost.sheet' });
  const canEdit = useCanEdit();
  const [updateProduct, { isLoading }] = useUpdateProductMutation();
  const { daily_units: dailyUnits, lost_amounts: amounts } = row;
  const unitCount = row.day_count * (dailyUnits ?? 0);
  const [amount, ...otherAmounts] = amounts;

  const rows = [
    {
      label: t('days'),
      detail: formatStockoutDates(row, today),
      value: formatInteger(row.day_count),
    },
    {
      label: t('rate'),
      detail: t('rateDetail'),
      value: dailyUnits === null ? UNKNOWN_VALUE : `× ${formatPreciseDailyUnits(dailyUnits)}`,
    },
    ...(unitCount > 0
      ? [{ label: t('units'), value: formatDecimal(unitCount), isTotal: true }]
      : []),
    // Units that sell in several currencies have no single price.
    ...(unitCount > 0 && amount && otherAmounts.length === 0
      ? [
          {
            label: t('price'),
            value: `× ${formatMoney(Math.round(amount.amount / unitCount), amount.currency)}`,
          },
        ]
      : []),
  ];

  const saveDiscontinued = (isDiscontinued: boolean) =>
    updateProduct({
      productId: row.product_id,
      productUpdate: { is_discontinued: isDiscontinued },
    });
  const discontinueProduct = async () => {
    if (showFailure(await saveDiscontinued(true))) return;
    onClose();
    showUndoToast(
      t('discontinued', { sku: row.sku }),
      () => void saveDiscontinued(false).then(showFailure),
    );
  };

  return (
    <ExplanationSheet
      isOpen
      onClose={onClose}
      title={row.title}
      subtitle={`${formatPool(row)} · ${row.sku}`}
      value={formatAmounts(amounts, true) || UNKNOWN_VALUE}
      description={t(dailyUnits === null ? 'unknown' : 'description')}
      rows={rows}
      footer={
        <>
          <Button
            label={t('forecast')}
            onPress={() => {
              onClose();
              openForecast(row);
            }}
          />
          {row.last_date === null && canEdit && (
            <Button
              variant="ghost"
              label={t('discontinue')}
              isLoading={isLoading}
              onPress={() => void discontinueProduct()}
            />
          )}
        </>
      }
    />
  );
}
