import { Columns } from '@/components/common/Columns';
import { Screen } from '@/components/common/Screen';
import { Stack } from '@/components/common/Stack';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';

import { CostCard } from './CostCard';
import { ListingCard } from './ListingCard';
import type { ProductTabProps } from './productTabTypes';
import { SourcingCard } from './SourcingCard';

export function CostsTab({ product, screenProps }: ProductTabProps) {
  return (
    <Screen {...screenProps}>
      <ReadOnlyNotice />
      <Columns>
        <Stack>
          {product.costs.map((cost) => (
            <CostCard key={cost.currency} product={product} cost={cost} />
          ))}
        </Stack>
        <Stack>
          <SourcingCard product={product} />
          <ListingCard product={product} />
        </Stack>
      </Columns>
    </Screen>
  );
}
