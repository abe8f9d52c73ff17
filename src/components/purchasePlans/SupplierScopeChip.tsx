import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chip';
import { OptionSheet } from '@/components/common/OptionSheet';
import { type SuggestedPlan, useListSuppliersQuery } from '@/lib/api/generated';
import { formatLineCount, formatSupplierName, formatTotal } from '@/lib/purchasePlans/format';
import { navigationRef } from '@/navigation/navigate';

type Props = { supplierId: string | undefined; plans: SuggestedPlan[]; currency: string };

function setSupplierId(supplierId: string | undefined): void {
  navigationRef.setParams({ supplierId });
}

/** Narrows the suggestions to one supplier, and shows each supplier's total on the way. */
export function SupplierScopeChip({ supplierId, plans, currency }: Props) {
  const { t } = useTranslation('inventory', { keyPrefix: 'filters' });
  const supplier = useListSuppliersQuery().data?.items.find(({ id }) => id === supplierId);
  const [isOpen, setIsOpen] = useState(false);

  if (supplierId) {
    const label = supplier?.name ?? t('supplier');
    return (
      <Chip
        label={label}
        accessibilityLabel={t('remove', { label })}
        isSelected
        trailingIcon="close"
        onPress={() => setSupplierId(undefined)}
      />
    );
  }
  const options = plans
    .filter((plan) => plan.supplier_id !== null)
    .map((plan) => ({
      value: plan.supplier_id,
      label: formatSupplierName(plan),
      description: `${formatLineCount(plan.line_count)} · ${formatTotal(plan, currency)}`,
    }));
  return (
    <>
      <Chip label={t('allSuppliers')} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('supplier')}
        options={[{ value: null, label: t('allSuppliers') }, ...options]}
        value={null}
        onChange={(id) => setSupplierId(id ?? undefined)}
      />
    </>
  );
}
