import type { ListingKey, RepricerListing } from '@/lib/api/generated';

export function getListingKey({ product, marketplace_id }: RepricerListing): ListingKey {
  return { product_id: product.id, marketplace_id };
}

export function getListingId({ product, marketplace_id }: RepricerListing): string {
  return `${product.id}:${marketplace_id}`;
}

/** The path arguments of a listing's routes. */
export function getListingArguments({ product, marketplace_id }: RepricerListing) {
  return { productId: product.id, marketplaceId: marketplace_id };
}
