import { randomUUID } from 'expo-crypto';

import { showToast } from '@/components/common/toast';
import { getErrorMessage } from '@/lib/api/errorMessage';
import {
  type ScoutItemUpdate,
  type ScoutProductDetail,
  useSaveScoutItemMutation,
} from '@/lib/api/generated';

type Target = Pick<ScoutProductDetail, 'product' | 'item'>;

/** Returns a function that saves the member's item, shows a failure, and resolves to its success. */
export function useSaveItem() {
  const [saveScoutItem] = useSaveScoutItemMutation();
  return async ({ product, item }: Target, changes: Omit<ScoutItemUpdate, 'scout_product_id'>) => {
    const { error } = await saveScoutItem({
      itemId: item?.id ?? randomUUID(),
      scoutItemUpdate: { scout_product_id: product.id, ...changes },
    });
    if (error) showToast({ message: getErrorMessage(error), tone: 'negative' });
    return !error;
  };
}
