import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Chip } from '@/components/common/Chip';
import { ListScreen } from '@/components/common/ListScreen';
import { Row } from '@/components/common/Row';
import { SearchField } from '@/components/common/SearchField';
import type { TableColumn, TableSort } from '@/components/common/tableTypes';
import { TextLink } from '@/components/common/TextLink';
import { ExportButton } from '@/components/exports/ExportButton';
import { ProductCosts } from '@/components/products/ProductCosts';
import { ProductRow } from '@/components/products/ProductRow';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useSync } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { usePagedList } from '@/hooks/usePagedList';
import { api, type ProductListItem, type ProductSort } from '@/lib/api/generated';
import { UNKNOWN_VALUE } from '@/lib/format/numbers';
import { navigate } from '@/navigation/navigate';

const DEFAULT_SORT: TableSort = { key: 'sku', direction: 'asc' };

export default function ProductsScreen() {
  const { t } = useTranslation(['products', 'costs']);
  const canEdit = useCanEdit();
  const { missing_cost_count: missingCount } = useSync();
  const [searchText, setSearchText] = useState('');
  const [isCostMissing, setIsCostMissing] = useState(false);
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [currency] = useMarketplaceScope().currencies;

  const clearFilters = () => {
    setSearchText('');
    setIsCostMissing(false);
  };

  const columns: (TableColumn<ProductListItem> & { key: ProductSort })[] = [
    {
      key: 'title',
      isSortable: true,
      title: t('detailTitle'),
      flex: 3,
      render: (item) => <ProductRow product={item} subtitle={undefined} />,
    },
    { key: 'sku', isSortable: true, title: t('list.sku'), flex: 1.5, render: (item) => item.sku },
    {
      key: 'supplier',
      isSortable: true,
      title: t('form.supplier'),
      flex: 2,
      render: (item) => item.supplier_name ?? UNKNOWN_VALUE,
    },
    {
      key: 'unit_cost',
      isSortable: true,
      title: t('costs:unitCost'),
      align: 'right',
      render: (item) => <ProductCosts costs={item.costs} />,
    },
  ];
  // The default order sends no arguments, so that it matches the page that is stored for offline use.
  const order = sort !== DEFAULT_SORT && {
    sort: columns.find(({ key }) => key === sort.key)?.key,
    direction: sort.direction,
    currency,
  };
  const list = usePagedList(api.endpoints.listProducts, { search, isCostMissing, ...order });

  return (
    <ListScreen
      level="section"
      title={t('title')}
      subtitle={t('list.subtitle')}
      actions={<ExportButton path="/exports/products" fileName="products.csv" />}
      headerContent={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('list.search')}
        />
      }
      {...list.listProps}
      columns={columns}
      sort={sort}
      onSortChange={setSort}
      getKey={(item) => String(item.id)}
      renderRow={(item) => (
        <ProductRow product={item} trailing={<ProductCosts costs={item.costs} />} />
      )}
      onPressRow={(item) => navigate('Product', { productId: item.id, tab: 'costs' })}
      listFooter={<RefreshErrorBanner query={list} />}
      placeholder={
        <ScreenState
          query={list}
          onClearFilters={search || isCostMissing ? clearFilters : undefined}
          empty={{
            icon: 'albums-outline',
            title: t('list.emptyTitle'),
            message: t('list.emptyMessage'),
          }}
        />
      }
    >
      {missingCount > 0 && (
        <Banner
          message={t('list.missingBanner', { count: missingCount })}
          action={
            canEdit
              ? { label: t('costs:keypad.title'), onPress: () => navigate('MissingCosts') }
              : undefined
          }
        />
      )}
      <Row justify="between" wrap>
        <Chip
          label={t('list.withoutCost')}
          icon="funnel-outline"
          isSelected={isCostMissing}
          onPress={() => setIsCostMissing(!isCostMissing)}
        />
        <TextLink
          label={t('costs:import.title')}
          hasChevron
          disabled={!canEdit}
          onPress={() => navigate('CostImport')}
        />
      </Row>
    </ListScreen>
  );
}
