import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Fill } from '@/components/common/Fill';
import { ProductTile } from '@/components/common/ProductTile';
import { Row } from '@/components/common/Row';
import { RowTile } from '@/components/common/RowTile';
import { SplitRow } from '@/components/common/SplitRow';
import { Stack } from '@/components/common/Stack';
import type { StockIdentity } from '@/lib/inventory/format';
import { formatPool } from '@/lib/inventory/format';

type Props = { item: StockIdentity; trailing?: ReactNode; children?: ReactNode };

/** A SKU in one pool: its tile, title and code, with `children` below them. */
export function StockItem({ item, trailing, children }: Props) {
  return (
    <Row gap="md" align="start">
      <RowTile>
        <ProductTile imageUrl={item.image_url} category={item.category} title={item.title} />
      </RowTile>
      <Fill>
        <Stack gap="xs">
          <SplitRow align="start" trailing={trailing}>
            <AppText weight="semibold" numberOfLines={2}>
              {item.title}
            </AppText>
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {formatPool(item)} · {item.sku}
            </AppText>
          </SplitRow>
          {children}
        </Stack>
      </Fill>
    </Row>
  );
}
