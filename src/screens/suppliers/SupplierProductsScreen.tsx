import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { ListScreen } from '@/components/common/ListScreen';
import { ProductTile } from '@/components/common/ProductTile';
import { SearchField } from '@/components/common/SearchField';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedList } from '@/hooks/usePagedList';
import { useSupplierLink } from '@/hooks/useSupplierLink';
import { api, type ProductListItem, useListSuppliersQuery } from '@/lib/api/generated';
import { goBack } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

type Selection = { isLinked: boolean; otherSupplierId: string | null };

export default function SupplierProductsScreen() {
  const { t } = useTranslation(['suppliers', 'products', 'common']);
  const { supplierId } = useRouteParams('SupplierProducts');
  const canEdit = useCanEdit();
  const setSupplier = useSupplierLink();
  const supplier = useListSuppliersQuery().data?.items.find(({ id }) => id === supplierId);
  const [searchText, setSearchText] = useState('');
  const [selections, setSelections] = useState<Record<number, Selection>>({});
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const list = usePagedList(api.endpoints.listProducts, { search });

  // Unticking a product that was just moved here returns it to its other supplier.
  const getSelection = (product: ProductListItem): Selection => {
    const isLinked = product.supplier_id === supplierId;
    const otherSupplierId = isLinked ? null : product.supplier_id;
    return selections[product.id] ?? { isLinked, otherSupplierId };
  };

  const toggleProduct = async (product: ProductListItem) => {
    const previous = getSelection(product);
    const isLinked = !previous.isLinked;
    const setSelection = (selection: Selection) =>
      setSelections((current) => ({ ...current, [product.id]: selection }));
    setSelection({ ...previous, isLinked });
    const isSaved = await setSupplier(product.id, isLinked ? supplierId : previous.otherSupplierId);
    if (!isSaved) setSelection(previous);
  };

  const renderRow = (product: ProductListItem) => {
    const { sku, title, supplier_id: currentId, supplier_name: name } = product;
    const hasOtherSupplier = currentId !== null && currentId !== supplierId;
    return (
      <ChoiceRow
        kind="checkbox"
        leading={
          <ProductTile imageUrl={product.image_url} category={product.category} title={title} />
        }
        title={title}
        subtitle={hasOtherSupplier ? `${sku}\n${t('link.otherSupplier', { name })}` : sku}
        isSelected={getSelection(product).isLinked}
        disabled={!canEdit}
        onPress={() => void toggleProduct(product)}
      />
    );
  };

  return (
    <ListScreen
      title={t('link.title')}
      subtitle={supplier?.name}
      isNarrow
      headerContent={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('products:list.search')}
        />
      }
      banner={<ReadOnlyNotice />}
      footer={<Button label={t('common:actions.done')} onPress={goBack} />}
      {...list.listProps}
      getKey={({ id }) => String(id)}
      renderRow={renderRow}
      placeholder={
        <ScreenState
          query={list}
          onClearFilters={search ? () => setSearchText('') : undefined}
          empty={{
            icon: 'albums-outline',
            title: t('products:list.emptyTitle'),
            message: t('products:list.emptyMessage'),
          }}
        />
      }
    />
  );
}
