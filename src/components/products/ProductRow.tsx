import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { ProductTile } from '@/components/common/ProductTile';
import { PendingMark } from '@/components/offline/PendingMark';
import type { ProductListItem } from '@/lib/api/generated';

type Props = Partial<ListRowProps> & {
  product: Pick<ProductListItem, 'id' | 'sku' | 'title' | 'category' | 'image_url'>;
};

export function ProductRow({ product, ...rowProps }: Props) {
  const { sku, title, category, image_url: imageUrl } = product;
  return (
    <ListRow
      leading={<ProductTile imageUrl={imageUrl} category={category} title={title} />}
      title={title}
      subtitle={sku}
      footer={<PendingMark recordKey={`product:${product.id}`} />}
      {...rowProps}
    />
  );
}
