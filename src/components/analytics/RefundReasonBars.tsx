import { rollups, sum } from 'd3-array';

import { KeyValueRow } from '@/components/common/KeyValueRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Stack } from '@/components/common/Stack';
import type { RefundReasonCount } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import { describeRefundReason } from '@/lib/orders/orderText';

type Props = { reasons: RefundReasonCount[]; maxCount?: number };

/** Refunded units by reason. Codes with the same wording share a bar. */
export function RefundReasonBars({ reasons, maxCount }: Props) {
  const totalCount = sum(reasons, (entry) => entry.unit_count);
  const counts = rollups(
    reasons,
    (entries) => sum(entries, (entry) => entry.unit_count),
    (entry) => describeRefundReason(entry.reason),
  ).sort(([, first], [, second]) => second - first);
  return (
    <Stack>
      {counts.slice(0, maxCount).map(([label, count]) => (
        <Stack key={label} gap="xs">
          <KeyValueRow label={label} value={formatInteger(count)} />
          <ProgressBar label={label} fraction={count / totalCount} tone="accent" />
        </Stack>
      ))}
    </Stack>
  );
}
