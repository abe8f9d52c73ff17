import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ProductTile } from '@/components/common/ProductTile';
import { RowGroup } from '@/components/common/RowGroup';
import { ScreenState } from '@/components/shell/ScreenState';
import { useListScoutItemsQuery } from '@/lib/api/generated';
import { formatAge } from '@/lib/dates/formatAge';
import { formatPrice } from '@/lib/scout/format';
import { navigate } from '@/navigation/navigate';

export function RecentScans() {
  const { t } = useTranslation('scout', { keyPrefix: 'recent' });
  const currentTime = useCurrentTime();
  const isWide = useIsWide();
  const query = useListScoutItemsQuery({ isFavourite: false });
  return (
    <ScreenState
      query={query}
      isEmpty={({ items }) => items.length === 0}
      empty={{
        icon: 'time-outline',
        title: t('emptyTitle'),
        message: t('emptyMessage'),
        isPlain: !isWide,
      }}
    >
      {({ items }) => (
        <RowGroup title={t('title')}>
          {items.map(({ product, item }) => (
            <ListRow
              key={item.id}
              leading={
                <ProductTile
                  imageUrl={product.image_url}
                  category={product.category}
                  title={product.title}
                  size={44}
                />
              }
              title={product.title}
              subtitle={formatAge(item.scanned_at, currentTime)}
              footer={
                <AppText variant="label" weight="semibold">
                  {formatPrice(product)}
                </AppText>
              }
              hasChevron={false}
              control={
                <Icon
                  name={item.is_favourite ? 'star' : 'chevron-forward'}
                  color={item.is_favourite ? 'accent' : 'secondary'}
                  size={16}
                />
              }
              onPress={() => navigate('ScoutProduct', { scoutProductId: product.id })}
            />
          ))}
        </RowGroup>
      )}
    </ScreenState>
  );
}
