import type { RepricerListing } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

export function openPricing({
  product,
  marketplace_id: marketplaceId,
}: Pick<RepricerListing, 'product' | 'marketplace_id'>): void {
  navigate('Product', { productId: product.id, tab: 'pricing', marketplaceId });
}
