import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import type { TableColumn } from '@/components/common/tableTypes';
import { StockItem } from '@/components/inventory/StockItem';
import type { PlanLine } from '@/lib/api/generated';
import { formatInteger, UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatCount, type StockIdentity } from '@/lib/inventory/format';
import { formatMoney } from '@/lib/money/format';
import { formatCases, formatCost } from '@/lib/purchasePlans/format';

/** The fields that suggested lines and saved lines share. */
type Line = StockIdentity & Pick<PlanLine, 'quantity' | 'case_size' | 'unit_cost'>;

type Props = { line: Line; currency: string; note?: ReactNode };

export function LineRow({ line, currency, note }: Props) {
  const { t } = useTranslation('purchasePlans');
  const { quantity, unit_cost: unitCost } = line;
  const unitCostText =
    unitCost !== null && t('unitCost', { amount: formatMoney(unitCost, currency) });
  return (
    <StockItem
      item={line}
      trailing={<AppText weight="semibold">{formatCount('units', quantity)}</AppText>}
    >
      <Row wrap justify="between" gap="xs">
        <AppText variant="caption" color="secondary" style={styles.packaging}>
          {[formatCases(line), unitCostText].filter(Boolean).join(' · ')}
        </AppText>
        <AppText
          variant="caption"
          weight="medium"
          color={unitCost === null ? 'warning' : 'primary'}
          style={styles.total}
        >
          {formatCost(unitCost, quantity, currency)}
        </AppText>
      </Row>
      {note}
    </StockItem>
  );
}

export function useLineColumns<Item extends Line>(
  currency: string,
  renderNote?: (line: Item) => ReactNode,
): TableColumn<Item>[] {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'columns' });
  const createFigureColumn = (
    key: 'quantity' | 'cases' | 'unit_cost' | 'total',
    render: (line: Item) => string,
  ): TableColumn<Item> => ({ key, title: t(key), align: 'right', isSortable: true, render });
  return [
    {
      key: 'title',
      title: t('product'),
      flex: 3,
      isSortable: true,
      render: (line) => <StockItem item={line}>{renderNote?.(line)}</StockItem>,
    },
    createFigureColumn('quantity', (line) => formatInteger(line.quantity)),
    createFigureColumn('cases', (line) => formatCases(line) ?? UNKNOWN_VALUE),
    createFigureColumn('unit_cost', ({ unit_cost: unitCost }) =>
      unitCost === null ? UNKNOWN_VALUE : formatMoney(unitCost, currency),
    ),
    createFigureColumn('total', (line) => formatCost(line.unit_cost, line.quantity, currency)),
  ];
}

const styles = StyleSheet.create({ packaging: { flexShrink: 1 }, total: { marginLeft: 'auto' } });
