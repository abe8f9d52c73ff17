import { useState } from 'react';

import { isApiError } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';
import {
  type ProductDetail,
  type ProductUpdate,
  useUpdateProductMutation,
} from '@/lib/api/generated';
import {
  buildProductUpdate,
  createProductSchema,
  getProductFormDefaults,
} from '@/lib/products/productForm';

import { useCurrencyToday } from './useCurrencyToday';
import { useZodForm } from './useZodForm';

/** The state of the product form. An update that clears a cost waits for confirmation. */
export function useProductForm(product: ProductDetail, onSaved: () => void) {
  const [initialProduct] = useState(product);
  const form = useZodForm(
    createProductSchema(initialProduct),
    getProductFormDefaults(initialProduct),
  );
  const getToday = useCurrencyToday();
  const [updateProduct, { error, isLoading, isSuccess }] = useUpdateProductMutation();
  const [unconfirmedUpdate, setUnconfirmedUpdate] = useState<ProductUpdate | null>(null);

  const saveUpdate = async (productUpdate: ProductUpdate) => {
    const result = await updateProduct({ productId: product.id, productUpdate });
    setUnconfirmedUpdate(null);
    if (!result.error) return onSaved();
    if (isApiError(result.error) && result.error.code === 'unknown_supplier') {
      form.setError('supplier_id', { message: getErrorMessage(result.error) });
    }
  };

  const submitForm = form.handleSubmit(async (values) => {
    const update = buildProductUpdate(initialProduct, values, getToday);
    if (update.costs?.some((cost) => cost.unit_cost === null)) setUnconfirmedUpdate(update);
    else await saveUpdate(update);
  });

  return {
    control: form.control,
    error: form.formState.errors.supplier_id ? undefined : error,
    isSaving: isLoading,
    hasUnsavedChanges: form.formState.isDirty && !isLoading && !isSuccess,
    submitForm: () => void submitForm(),
    clearCost: (currency: string) =>
      setUnconfirmedUpdate({ costs: [{ currency, unit_cost: null, effective_date: null }] }),
    clearDialogProps: {
      isOpen: unconfirmedUpdate !== null,
      isLoading,
      onConfirm: () => void (unconfirmedUpdate && saveUpdate(unconfirmedUpdate)),
      onCancel: () => setUnconfirmedUpdate(null),
    },
  };
}

export type ProductForm = ReturnType<typeof useProductForm>;
