import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Fill } from '@/components/common/Fill';
import { IconButton } from '@/components/common/IconButton';
import { ListScreen } from '@/components/common/ListScreen';
import { Row } from '@/components/common/Row';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextLink } from '@/components/common/TextLink';
import { showUndoToast } from '@/components/common/toast';
import { ProductRow } from '@/components/products/ProductRow';
import { SupplierPlans } from '@/components/purchasePlans/SupplierPlans';
import { MissingRecordScreen } from '@/components/shell/MissingRecordScreen';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { ScreenState } from '@/components/shell/ScreenState';
import { DeleteSupplierDialog } from '@/components/suppliers/DeleteSupplierDialog';
import { SupplierFormSheet } from '@/components/suppliers/SupplierFormSheet';
import { SupplierSummary } from '@/components/suppliers/SupplierSummary';
import { useCanEdit } from '@/hooks/useAccess';
import { usePagedList } from '@/hooks/usePagedList';
import { useSupplierLink } from '@/hooks/useSupplierLink';
import {
  api,
  type ProductListItem,
  type SupplierDetail,
  useListSuppliersQuery,
} from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function SupplierScreen() {
  const { t } = useTranslation('products');
  const { supplierId } = useRouteParams('Supplier');
  const query = useListSuppliersQuery();
  const supplier = query.data?.items.find(({ id }) => id === supplierId);

  if (supplier) return <SupplierDetails supplier={supplier} />;
  return <MissingRecordScreen title={t('form.supplier')} query={query} />;
}

function SupplierDetails({ supplier }: { supplier: SupplierDetail }) {
  const { t } = useTranslation('suppliers');
  const canEdit = useCanEdit();
  const setSupplier = useSupplierLink();
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null);
  const supplierId = supplier.id;
  const list = usePagedList(api.endpoints.listProducts, { supplierId });
  const closeDialog = () => setOpenDialog(null);

  const unlinkProduct = async ({ id, sku }: ProductListItem) => {
    if (!(await setSupplier(id, null))) return;
    showUndoToast(t('detail.unlinked', { sku }), () => void setSupplier(id, supplierId));
  };

  const renderRow = (product: ProductListItem) => (
    <Row>
      <Fill>
        <ProductRow
          product={product}
          hasChevron={false}
          onPress={() => navigate('Product', { productId: product.id, tab: 'costs' })}
        />
      </Fill>
      <IconButton
        icon="remove-circle-outline"
        tone="neutral"
        label={t('detail.unlink', { sku: product.sku })}
        disabled={!canEdit}
        onPress={() => void unlinkProduct(product)}
      />
    </Row>
  );

  return (
    <>
      <ListScreen
        title={supplier.name}
        subtitle={t('skuCount', { count: supplier.product_count })}
        isNarrow
        actions={
          <>
            <IconButton
              variant="header"
              icon="create-outline"
              label={t('form.editTitle')}
              disabled={!canEdit}
              onPress={() => setOpenDialog('edit')}
            />
            <IconButton
              variant="header"
              icon="trash-outline"
              label={t('delete.action')}
              disabled={!canEdit}
              onPress={() => setOpenDialog('delete')}
            />
          </>
        }
        {...list.listProps}
        getKey={({ id }) => String(id)}
        renderRow={renderRow}
        placeholder={
          <ScreenState
            query={list}
            empty={{
              icon: 'link-outline',
              title: t('detail.emptyTitle'),
              message: t('detail.emptyMessage'),
            }}
          />
        }
      >
        <ReadOnlyNotice />
        <SupplierSummary supplier={supplier} />
        <SupplierPlans supplierId={supplierId} />
        <SectionHeader
          title={t('detail.linked')}
          action={
            <TextLink
              label={t('link.title')}
              hasChevron
              disabled={!canEdit}
              onPress={() => navigate('SupplierProducts', { supplierId })}
            />
          }
        />
      </ListScreen>
      <SupplierFormSheet supplier={supplier} isOpen={openDialog === 'edit'} onClose={closeDialog} />
      <DeleteSupplierDialog
        supplier={supplier}
        isOpen={openDialog === 'delete'}
        onClose={closeDialog}
      />
    </>
  );
}
