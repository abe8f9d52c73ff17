import type { StockIdentity } from '@/lib/inventory/format';
import { navigate } from '@/navigation/navigate';

export function openForecast({ product_id, pool }: StockIdentity): void {
  navigate('Product', { productId: product_id, tab: 'forecast', pool });
}
