import { useServerToday } from '@/hooks/useServerToday';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCanEdit } from '@/hooks/useAccess';
import { formatDate, formatDateRange } from '@/lib/dates/format';
import { type DateRange, getLastDate } from '@/lib/dates/periods';
import { findGap, type MarketplaceHistory } from '@/lib/sales/history';
import { navigate } from '@/navigation/navigate';

type Props = { history: readonly MarketplaceHistory[]; range: DateRange; canUpload: boolean };

/** Names the days of `range` that the order history lacks. */
export function HistoryNotice({ history, range, canUpload }: Props) {
  const { t } = useTranslation('dashboard');
  const isOwner = useCanEdit('owner');
  const today = useServerToday();
  const gap = findGap(history, range);
  const partialHistory = history.find(({ start, end }) => range.start < start || end < range.end);
  const message = gap
    ? t('history.gap', { range: formatDateRange(gap, today) })
    : partialHistory &&
      t('history.partial', {
        start: formatDate(partialHistory.start, 'medium'),
        end: formatDate(getLastDate(partialHistory), 'medium'),
      });

  if (message === undefined) return null;
  return (
    <Banner
      tone={gap ? 'warning' : 'brand'}
      icon="calendar-outline"
      message={message}
      action={
        isOwner && canUpload
          ? { label: t('history.upload'), onPress: () => navigate('ReportUpload') }
          : undefined
      }
    />
  );
}
