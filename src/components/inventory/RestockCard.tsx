import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { PendingMark } from '@/components/offline/PendingMark';
import type { PoolForecast } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatInteger } from '@/lib/format/numbers';
import { formatCount, formatPreciseDailyUnits } from '@/lib/inventory/format';
import { formatMoney } from '@/lib/money/format';
import { formatCases, roundUpToCases } from '@/lib/purchasePlans/format';

type Props = { forecast: PoolForecast; caseSize: number | null };

function formatDeduction(quantity: number): string {
  return quantity === 0 ? '0' : `−${formatInteger(quantity)}`;
}

function TotalRow({ forecast }: { forecast: PoolForecast }) {
  const { t } = useTranslation('inventory', { keyPrefix: 'restock' });
  const { stock, restock_cost_amount: cost } = forecast;
  const quantity = formatInteger(stock.restock_quantity);
  if (stock.restock_quantity === 0) {
    const spareQuantity = stock.available + stock.inbound - forecast.target_quantity;
    return <KeyValueRow isTotal label={t('spare')} value={formatInteger(spareQuantity)} />;
  }
  if (cost === null) return <KeyValueRow isTotal label={t('totalWithoutCost')} value={quantity} />;
  const amount = formatMoney(cost, forecast.currency);
  return <KeyValueRow isTotal label={t('total', { quantity })} value={amount} />;
}

function CasesRow({ forecast: { stock }, caseSize }: Props) {
  const { t } = useTranslation('inventory', { keyPrefix: 'restock' });
  const quantity = roundUpToCases(stock.restock_quantity, caseSize);
  const cases = formatCases({ quantity, case_size: caseSize });
  if (quantity === 0 || cases === null) return null;
  return <KeyValueRow label={t('cases')} detail={cases} value={formatInteger(quantity)} />;
}

/** The arithmetic behind the restock quantity. */
export function RestockCard({ forecast, caseSize }: Props) {
  const { t } = useTranslation('inventory');
  const { stock, production_days: production, lead_days: lead, buffer_days: buffer } = forecast;
  const quantity = formatInteger(stock.restock_quantity);
  return (
    <Card
      title={stock.restock_quantity ? t('restock.title', { quantity }) : t('restock.titleNothing')}
    >
      <PendingMark figure="restock" />
      <KeyValueRow
        label={t('restock.demand', {
          rate: formatPreciseDailyUnits(stock.daily_units),
          days: formatCount('days', production + lead + buffer),
        })}
        detail={t('restock.demandDetail', { production, lead, buffer })}
        value={formatInteger(forecast.target_quantity)}
      />
      <KeyValueRow label={t('restock.available')} value={formatDeduction(stock.available)} />
      <KeyValueRow label={t('restock.inbound')} value={formatDeduction(stock.inbound)} />
      <TotalRow forecast={forecast} />
      <CasesRow forecast={forecast} caseSize={caseSize} />
      {stock.order_by_date !== null && (
        <KeyValueRow
          label={t('restock.orderBy')}
          tone={stock.is_order_due ? 'negative' : undefined}
          value={stock.is_order_due ? t('today') : formatDate(stock.order_by_date, 'medium')}
        />
      )}
    </Card>
  );
}
