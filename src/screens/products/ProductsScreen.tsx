import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Chip } from '@/components/common/Chip';
import { ListScreen } from '@/components/common/ListScreen';
import { Row } from '@/components/common/Row';
import { SearchField } from '@/components/common/SearchField';
import type { TableColumn } from '@/components/common/tableTypes';
import { TextLink } from '@/components/common/TextLink';
import { ExportButton } from '@/components/exports/ExportButton';
import { ProductCosts } from '@/components/products/ProductCosts';
import { ProductRow } from '@/components/products/ProductRow';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useSync } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedList } from '@/hooks/usePagedList';
import { api, type ProductListItem } from '@/lib/api/generated';
import { UNKNOWN_VALUE } from '@/lib/format/numbers';
import { navigate } from '@/navigation/navigate';

export default function ProductsScreen() {
  const { t } = useTranslation(['products', 'costs']);
  const canEdit = useCanEdit();
  const { missing_cost_count: missingCount } = useSync();
  const [searchText, setSearchText] = useState('');
  const [isCostMissing, setIsCostMissing] = useState(false);
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const list = usePagedList(api.endpoints.listProducts, { search, isCostMissing });

  const clearFilters = () => {
    setSearchText('');
    setIsCostMissing(false);
  };

  const columns: TableColumn<ProductListItem>[] = [
    {
      key: 'product',
      title: t('detailTitle'),
      flex: 3,
      render: (item) => <ProductRow product={item} />,
    },
    {
      key: 'supplier',
      title: t('form.supplier'),
      flex: 2,
      render: (item) => item.supplier_name ?? UNKNOWN_VALUE,
    },
    {
      key: 'cost',
      title: t('costs:unitCost'),
      align: 'right',
      render: (item) => <ProductCosts costs={item.costs} />,
    },
  ];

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
