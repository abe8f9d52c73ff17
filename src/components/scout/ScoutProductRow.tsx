import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { ProductTile } from '@/components/common/ProductTile';
import { PendingMark } from '@/components/offline/PendingMark';
import type { ScoutProductSummary } from '@/lib/api/generated';
import { formatOfferCount } from '@/lib/scout/format';

type Props = Pick<ListRowProps, 'titleLines' | 'subtitle' | 'control' | 'onPress'> & {
  product: ScoutProductSummary;
  /** Under the subtitle, which defaults to the ASIN and the offer count. */
  children?: ReactNode;
};

export function ScoutProductRow({ product, children, ...rowProps }: Props) {
  return (
    <ListRow
      leading={
        <ProductTile
          imageUrl={product.image_url}
          category={product.category}
          title={product.title}
        />
      }
      title={product.title}
      subtitle={`${product.asin} · ${formatOfferCount(product.offer_count)}`}
      footer={
        <>
          {children}
          <PendingMark recordKey={`scoutProduct:${product.id}`} />
        </>
      }
      hasChevron={false}
      {...rowProps}
    />
  );
}
