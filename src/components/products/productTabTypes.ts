import type { ScreenProps } from '@/components/common/screenTypes';
import type { ProductDetail } from '@/lib/api/generated';

/** A tab of the SKU screen renders its own `Screen`, so that it can add a footer and a refresh. */
export interface ProductTabProps {
  product: ProductDetail;
  screenProps: ScreenProps;
  pool?: string;
  marketplaceId?: string;
}
