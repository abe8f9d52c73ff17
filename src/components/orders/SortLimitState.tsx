import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

type Props = { onChooseDates: () => void; onSortByTime: () => void };

/** Replaces the list when the server refuses to sort that many orders by total. */
export function SortLimitState({ onChooseDates, onSortByTime }: Props) {
  const { t } = useTranslation('orders', { keyPrefix: 'sortLimit' });
  return (
    <EmptyState
      icon="swap-vertical-outline"
      title={t('title')}
      message={t('message')}
      action={{ label: t('chooseDates'), onPress: onChooseDates }}
      secondaryAction={{ label: t('sortByTime'), onPress: onSortByTime }}
    />
  );
}
