import { ScoutProductRow } from './ScoutProductRow';
import { ChangeIndicator } from '@/components/common/ChangeIndicator';
import { IconButton } from '@/components/common/IconButton';
import type { TableColumn } from '@/components/common/tableTypes';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import type { SortValues } from '@/hooks/useTableSort';
import type { ScoutListEntry } from '@/lib/api/generated';
import { computeChange } from '@/lib/format/change';
import { UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';
import { navigate } from '@/navigation/navigate';

const t = i18n.getFixedT(null, 'scout', 'favourites');

const AMOUNT_KEYS = ['cost', 'starredPrice', 'price'] as const;

const getPriceChange = ({ product, item }: ScoutListEntry) =>
  computeChange(product.price, item.starred_price);

export const FAVOURITE_SORT_VALUES = {
  product: ({ product }) => product.title.toLowerCase(),
  cost: ({ item }) => item.unit_cost ?? undefined,
  starredPrice: ({ item }) => item.starred_price ?? undefined,
  price: ({ product }) => product.price ?? undefined,
  change: (entry) => getPriceChange(entry)?.value,
} satisfies SortValues<ScoutListEntry>;

function renderProduct({ product }: ScoutListEntry) {
  return (
    <ScoutProductRow
      product={product}
      onPress={() => navigate('ScoutProduct', { scoutProductId: product.id })}
    />
  );
}

export function createFavouriteColumns(
  canRemove: boolean,
  onRemove: (entry: ScoutListEntry) => void,
): TableColumn<ScoutListEntry>[] {
  return [
    {
      key: 'product',
      title: t('columns.product'),
      flex: 4,
      isSortable: true,
      render: renderProduct,
    },
    ...AMOUNT_KEYS.map((key) => ({
      key,
      title: t(`columns.${key}`),
      align: 'right' as const,
      isSortable: true,
      render: (entry: ScoutListEntry) => {
        const amount = FAVOURITE_SORT_VALUES[key](entry);
        return amount === undefined ? UNKNOWN_VALUE : formatMoney(amount, entry.product.currency);
      },
    })),
    {
      key: 'change',
      title: t('columns.change'),
      align: 'right',
      isSortable: true,
      render: (entry) => (
        <ChangeIndicator
          variant="badge"
          change={getPriceChange(entry)}
          currency={entry.product.currency}
        />
      ),
    },
    {
      key: 'remove',
      title: '',
      width: MIN_TOUCH_SIZE,
      render: (entry) => (
        <IconButton
          icon="star"
          tone="accent"
          label={t('removeProduct', { title: entry.product.title })}
          disabled={!canRemove}
          onPress={() => onRemove(entry)}
        />
      ),
    },
  ];
}
