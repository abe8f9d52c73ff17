import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { PriceChangeEntry } from '@/lib/api/generated';

const TONES = { applied: 'positive', clamped: 'warning', failed: 'negative' } as const;

export function ResultBadge({ change: { result } }: { change: PriceChangeEntry }) {
  const { t } = useTranslation('repricer');
  return <Badge label={t(`log.results.${result}`)} tone={TONES[result]} />;
}
