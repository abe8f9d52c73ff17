import { AppText } from '@/components/common/AppText';
import type { TableColumn } from '@/components/common/tableTypes';
import {
  formatSignedMoney,
  getPartAmount,
  getProfitDifference,
  listShownParts,
} from '@/lib/analytics/profitChangeText';
import type { ProductProfitChange, ProfitChangeFigures } from '@/lib/api/generated';
import { i18n } from '@/locales';

import { ProductLabelRow } from './ProductLabelRow';
import { TrailingFigure } from './TrailingFigure';

const t = i18n.getFixedT(null, 'analytics', 'change');

export function renderProfitDifference(amount: number, currency: string) {
  const tone = amount < 0 ? 'negative' : 'positive';
  return <TrailingFigure value={formatSignedMoney(amount, currency)} tone={tone} />;
}

/** Each SKU's change in profit, with one column for each part of `totals`. */
export function listProfitChangeColumns(
  totals: ProfitChangeFigures,
  currency: string,
): TableColumn<ProductProfitChange>[] {
  const renderPart = (amount: number) => (
    <AppText variant="label" color={amount === 0 ? 'secondary' : undefined} align="right">
      {formatSignedMoney(amount, currency)}
    </AppText>
  );
  return [
    {
      key: 'product',
      title: i18n.t('analytics:dimensions.product'),
      flex: 3,
      render: (item) => <ProductLabelRow product={item.product} />,
    },
    ...listShownParts(totals).map(({ part }) => ({
      key: part,
      title: t(`parts.${part}`),
      align: 'right' as const,
      render: (item: ProductProfitChange) => renderPart(getPartAmount(item, part)),
    })),
    {
      key: 'difference',
      title: t('difference'),
      align: 'right',
      render: (item) => renderProfitDifference(getProfitDifference(item), currency),
    },
  ];
}
