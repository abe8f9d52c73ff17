import { showToast } from '@/components/common/toast';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { useUpdateProductMutation } from '@/lib/api/generated';

/** Returns a function that sets a product's supplier and resolves to whether that succeeded. */
export function useSupplierLink() {
  const [updateProduct] = useUpdateProductMutation();
  return async (productId: number, supplierId: string | null): Promise<boolean> => {
    const { error } = await updateProduct({
      productId,
      productUpdate: { supplier_id: supplierId },
    });
    if (error) showToast({ message: getErrorMessage(error), tone: 'negative' });
    return !error;
  };
}
