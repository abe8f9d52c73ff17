import type { ProductListItem } from '@/lib/api/generated';
import { i18n } from '@/locales';

import type { EditDefinitions } from '../types';
import { addItem, findName, removeItem, updateItem } from './listPatches';

type LinkedProduct = Pick<ProductListItem, 'supplier_id' | 'supplier_name'>;

function updateLinks(products: LinkedProduct[], id: string, changes: Partial<LinkedProduct>) {
  for (const product of products) if (product.supplier_id === id) Object.assign(product, changes);
}

const NO_SUPPLIER = { supplier_id: null, supplier_name: null };

export const supplierEdits: EditDefinitions = {
  createSupplier: {
    describe: ({ supplierCreation: { name } }) => i18n.t('offline:edits.createSupplier', { name }),
    listRecordKeys: ({ supplierCreation: { id } }) => [`supplier:${id}`],
    patches: {
      listSuppliers: (list, { supplierCreation }) => {
        const counts = { product_count: 0, inheriting_product_count: 0, open_plan_count: 0 };
        addItem(list, { ...supplierCreation, ...counts });
        list.items.sort((left, right) => left.name.localeCompare(right.name));
      },
    },
  },
  updateSupplier: {
    describe: ({ supplierId }, context) =>
      i18n.t('offline:edits.updateSupplier', {
        name: findName(context, 'listSuppliers', supplierId),
      }),
    listRecordKeys: ({ supplierId }) => [`supplier:${supplierId}`],
    listDerivedFigures: ({ supplierUpdate }) =>
      Object.keys(supplierUpdate).some((field) => field !== 'name') ? ['restock'] : [],
    patches: {
      listSuppliers: (list, { supplierId, supplierUpdate }) =>
        updateItem(list, supplierId, supplierUpdate),
      getProduct: (product, { supplierId, supplierUpdate: { name } }) =>
        updateLinks([product], supplierId, name ? { supplier_name: name } : {}),
      listProducts: ({ items }, { supplierId, supplierUpdate: { name } }) =>
        updateLinks(items, supplierId, name ? { supplier_name: name } : {}),
    },
  },
  deleteSupplier: {
    describe: ({ supplierId }, context) =>
      i18n.t('offline:edits.deleteSupplier', {
        name: findName(context, 'listSuppliers', supplierId),
      }),
    listRecordKeys: ({ supplierId }) => [`supplier:${supplierId}`],
    listDerivedFigures: () => ['restock'],
    patches: {
      listSuppliers: (list, { supplierId }) => removeItem(list, supplierId),
      getProduct: (product, { supplierId }) => updateLinks([product], supplierId, NO_SUPPLIER),
      listProducts: ({ items }, { supplierId }) => updateLinks(items, supplierId, NO_SUPPLIER),
    },
  },
};
