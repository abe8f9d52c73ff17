import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import type { StockSupplier } from '@/lib/api/generated';
import type { StockFilters } from '@/lib/inventory/filters';

type Props = {
  filters: StockFilters;
  suppliers: StockSupplier[] | undefined;
  onFiltersChange: (changes: StockFilters) => void;
};

export function ActiveFilterChips({ filters, suppliers, onFiltersChange }: Props) {
  const { t } = useTranslation(['inventory', 'common']);
  const { status, channel, supplierId, brand } = filters;
  const supplierName = suppliers?.find(({ id }) => id === supplierId)?.name;
  const labels: Record<keyof StockFilters, string | undefined> = {
    status: status && t(`status.${status}`),
    channel: channel && t(`common:channels.${channel}`),
    supplierId: supplierId && (supplierName ?? t('filters.supplier')),
    brand,
  };
  const chips = Object.entries(labels).flatMap(([name, label]) => (label ? { name, label } : []));
  if (chips.length === 0) return null;

  return (
    <Row wrap>
      {chips.map(({ name, label }) => (
        <Chip
          key={name}
          label={label}
          accessibilityLabel={t('filters.remove', { label })}
          isSelected
          trailingIcon="close"
          onPress={() => onFiltersChange({ [name]: undefined })}
        />
      ))}
    </Row>
  );
}
