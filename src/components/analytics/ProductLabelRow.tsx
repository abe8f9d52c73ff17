import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { ProductTile } from '@/components/common/ProductTile';
import type { ProductLabel } from '@/lib/api/generated';

type Props = Omit<ListRowProps, 'title' | 'leading'> & { product: ProductLabel };

export function ProductLabelRow({ product, subtitle = product.sku, ...rowProps }: Props) {
  const { image_url: imageUrl, category, title, sku } = product;
  return (
    <ListRow
      leading={<ProductTile imageUrl={imageUrl} category={category} title={title} size={40} />}
      title={title || sku}
      titleLines={1}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}
