import { useTranslation } from 'react-i18next';

import { DonutChart } from '@/components/charts/DonutChart';
import { DataTable } from '@/components/common/DataTable';
import { ListRow } from '@/components/common/ListRow';
import { useTableSort } from '@/hooks/useTableSort';
import type { AssetValue, ValueGroup } from '@/lib/api/generated';
import { formatInteger, formatPercent, UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatCount, formatRoundedAmount, getCountValues } from '@/lib/inventory/format';
import { formatCompactMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

const MAX_NAMED_SEGMENT_COUNT = 5;

type Props = { value: AssetValue; groups: ValueGroup[] };

function getGroupName({ name, channel }: ValueGroup): string {
  if (channel === null) return name ?? i18n.t('inventory:value.uncategorized');
  if (channel === 'FBM') return i18n.t('inventory:value.warehouse');
  return name
    ? i18n.t('inventory:value.centre', { name })
    : i18n.t('inventory:value.unknownCentre');
}

const SORT_VALUE_GETTERS = {
  name: (group: ValueGroup) => getGroupName(group).toLowerCase(),
  units: (group: ValueGroup) => group.unit_count,
  missing: (group: ValueGroup) => group.missing_cost_count,
  amount: (group: ValueGroup) => group.amount,
};

/** A value of 0 is unknown, not zero, when costs are missing. */
export function formatAssetValue(group: AssetValue | ValueGroup, currency: string): string {
  const isUnknown = group.amount === 0 && group.missing_cost_count > 0;
  return isUnknown ? UNKNOWN_VALUE : formatRoundedAmount({ amount: group.amount, currency });
}

export function ValueChart({ value, groups }: Props) {
  const { t } = useTranslation('inventory', { keyPrefix: 'value' });
  const named = groups.slice(0, MAX_NAMED_SEGMENT_COUNT);
  const otherAmount = named.reduce((amount, group) => amount - group.amount, value.amount);
  const segments = [
    ...named.map((group) => ({ label: getGroupName(group), value: group.amount })),
    { label: t('others'), value: otherAmount, tone: 'neutral' as const },
  ].filter((segment) => segment.value > 0);
  const [largest] = segments;
  if (!largest || segments.length === 1) return null;

  return (
    <DonutChart
      segments={segments.map((segment, index) => ({
        ...segment,
        key: String(index),
        valueLabel: formatPercent(segment.value / value.amount, 0),
      }))}
      centerValue={formatCompactMoney(value.amount, value.currency)}
      centerLabel={t('total')}
      summary={t('summary', { amount: formatRoundedAmount(value), name: largest.label })}
    />
  );
}

export function ValueTable({ value, groups }: Props) {
  const { t } = useTranslation('inventory', { keyPrefix: 'value' });
  const table = useTableSort(groups, SORT_VALUE_GETTERS, { key: 'amount', direction: 'desc' });
  const formatValue = (group: ValueGroup) => formatAssetValue(group, value.currency);
  const describeGroup = ({ unit_count, missing_cost_count: missingCount }: ValueGroup) => {
    const units = formatCount('units', unit_count);
    return missingCount ? `${units} · ${t('withoutCost', getCountValues(missingCount))}` : units;
  };

  return (
    <DataTable
      {...table}
      getKey={({ channel, name }) => `${channel}:${name}`}
      renderRow={(group) => (
        <ListRow
          title={getGroupName(group)}
          subtitle={describeGroup(group)}
          value={formatValue(group)}
        />
      )}
      columns={[
        { key: 'name', isSortable: true, title: t('columns.name'), flex: 2, render: getGroupName },
        {
          key: 'units',
          isSortable: true,
          title: t('columns.units'),
          align: 'right',
          render: (group) => formatInteger(group.unit_count),
        },
        {
          key: 'missing',
          isSortable: true,
          title: t('columns.missing'),
          align: 'right',
          render: (group) => formatInteger(group.missing_cost_count),
        },
        {
          key: 'amount',
          isSortable: true,
          title: t('columns.amount'),
          flex: 1.3,
          align: 'right',
          render: formatValue,
        },
      ]}
    />
  );
}
