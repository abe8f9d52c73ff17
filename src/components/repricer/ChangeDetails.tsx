import { SplitRow } from '@/components/common/SplitRow';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Stack } from '@/components/common/Stack';
import { useTimeZone } from '@/hooks/useTimeZone';
import type { PriceChangeEntry } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/dates/format';
import { describeReason, formatPriceChange } from '@/lib/repricer/text';

import { ResultBadge } from './ResultBadge';

/** The time in the change's marketplace, and whether its price has yet to be read back. */
export function ChangeTime({ change }: { change: PriceChangeEntry }) {
  const { t } = useTranslation('repricer');
  const timeZone = useTimeZone(change.marketplace_id);
  return (
    <AppText variant="caption" color="secondary">
      {formatDateTime(change.created_at, timeZone)}
      {change.is_pending && ` · ${t('log.pending')}`}
    </AppText>
  );
}

/** `productTitle` leads the row where the list holds several products. */
export function ChangeDetails({
  change,
  productTitle,
}: {
  change: PriceChangeEntry;
  productTitle?: string;
}) {
  return (
    <Stack gap="xs">
      <SplitRow align="start" trailing={<ResultBadge change={change} />}>
        <AppText weight="semibold" numberOfLines={2}>
          {productTitle ?? formatPriceChange(change)}
        </AppText>
      </SplitRow>
      {productTitle !== undefined && (
        <AppText variant="label" weight="semibold">
          {formatPriceChange(change)}
        </AppText>
      )}
      <AppText variant="caption" color={change.failure ? 'negative' : 'primary'}>
        {describeReason(change)}
      </AppText>
      <ChangeTime change={change} />
    </Stack>
  );
}
