import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ListScreen } from '@/components/common/ListScreen';
import type { TableColumn } from '@/components/common/tableTypes';
import { PendingMark } from '@/components/offline/PendingMark';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { SupplierFormSheet } from '@/components/suppliers/SupplierFormSheet';
import { useCanEdit } from '@/hooks/useAccess';
import { useTableSort } from '@/hooks/useTableSort';
import { type SupplierDetail, useListSuppliersQuery } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import { navigate } from '@/navigation/navigate';

const COUNT_COLUMN_KEYS = [
  'default_production_days',
  'default_lead_days',
  'product_count',
  'open_plan_count',
] as const;

const SORT_VALUE_GETTERS = {
  name: ({ name }: SupplierDetail) => name.toLowerCase(),
  ...Object.fromEntries(
    COUNT_COLUMN_KEYS.map((key) => [key, (supplier: SupplierDetail) => supplier[key]]),
  ),
};

const openSupplier = (supplierId: string) => navigate('Supplier', { supplierId });

export default function SuppliersScreen() {
  const { t } = useTranslation(['suppliers', 'products']);
  const canEdit = useCanEdit();
  const query = useListSuppliersQuery();
  const [isCreating, setIsCreating] = useState(false);
  const suppliers = query.data?.items;
  const table = useTableSort(suppliers ?? [], SORT_VALUE_GETTERS, {
    key: 'name',
    direction: 'asc',
  });
  const icon = <IconTile icon="business-outline" size={44} />;

  const describeSupplier = (supplier: SupplierDetail) =>
    [
      t('skuCount', { count: supplier.product_count }),
      t('list.restockDays', {
        count: supplier.default_production_days + supplier.default_lead_days,
      }),
      supplier.open_plan_count > 0 && t('list.openPlans', { count: supplier.open_plan_count }),
    ]
      .filter(Boolean)
      .join(' · ');

  const columns: TableColumn<SupplierDetail>[] = [
    {
      key: 'name',
      title: t('products:form.supplier'),
      flex: 3,
      isSortable: true,
      render: ({ id, name }) => (
        <ListRow
          leading={icon}
          title={name}
          footer={<PendingMark recordKey={`supplier:${id}`} />}
        />
      ),
    },
    ...COUNT_COLUMN_KEYS.map((key) => ({
      key,
      title: t(`list.columns.${key}`),
      align: 'right' as const,
      isSortable: true,
      render: (supplier: SupplierDetail) => formatInteger(supplier[key]),
    })),
  ];

  return (
    <>
      <ListScreen
        level="section"
        title={t('title')}
        subtitle={suppliers && t('list.count', { count: suppliers.length })}
        actions={
          <IconButton
            variant="header"
            icon="add"
            label={t('form.addTitle')}
            disabled={!canEdit}
            onPress={() => setIsCreating(true)}
          />
        }
        banner={<ReadOnlyNotice />}
        onRefresh={query.refetch}
        {...table}
        columns={columns}
        getKey={({ id }) => id}
        onPressRow={({ id }) => openSupplier(id)}
        renderRow={(supplier) => (
          <ListRow
            leading={icon}
            title={supplier.name}
            subtitle={describeSupplier(supplier)}
            footer={<PendingMark recordKey={`supplier:${supplier.id}`} />}
            hasChevron
          />
        )}
        listFooter={<RefreshErrorBanner query={query} />}
        placeholder={
          <ScreenState
            query={query}
            empty={{
              icon: 'business-outline',
              badgeIcon: 'add',
              title: t('list.emptyTitle'),
              message: t('list.emptyMessage'),
              action: canEdit
                ? { label: t('list.emptyAction'), onPress: () => setIsCreating(true) }
                : undefined,
            }}
          />
        }
      />
      <SupplierFormSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={openSupplier}
      />
    </>
  );
}
