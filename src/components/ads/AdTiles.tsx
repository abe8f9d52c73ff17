import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { Grid } from '@/components/common/Grid';
import type { IconName } from '@/components/common/Icon';
import { StatTile } from '@/components/common/StatTile';
import type { Tone } from '@/constants/colors';
import { useIsWide } from '@/hooks/useIsWide';
import { useServerToday } from '@/hooks/useServerToday';
import {
  type AdMetric,
  formatAdMetric,
  getPeriodFigures,
  getPeriodRange,
} from '@/lib/ads/adMetrics';
import { explainAdMetric, explainSpendShare } from '@/lib/ads/explainAdMetric';
import type { AdPeriod, AdSummary } from '@/lib/api/generated';
import { formatDateRange } from '@/lib/dates/format';

import { AdChange } from './AdChange';

const TILES: { metric: AdMetric; icon: IconName; tone: Tone; isOnPhone?: boolean }[] = [
  { metric: 'spend', icon: 'megaphone-outline', tone: 'accent' },
  { metric: 'sales', icon: 'cart-outline', tone: 'info', isOnPhone: true },
  { metric: 'clicks', icon: 'hand-left-outline', tone: 'brand', isOnPhone: true },
  { metric: 'clickCost', icon: 'pricetag-outline', tone: 'warning' },
  { metric: 'share', icon: 'pie-chart-outline', tone: 'violet', isOnPhone: true },
];

// A longer value wraps inside its digits when a phone shows three tiles in a row.
const MAX_SHORT_VALUE_LENGTH = 10;

type Props = { summary: AdSummary; period: AdPeriod; currency: string };

export function AdTiles({ summary, period, currency }: Props) {
  const { t } = useTranslation('ads');
  const isWide = useIsWide();
  const today = useServerToday();
  const [explainedMetric, setExplainedMetric] = useState<AdMetric>();
  const tiles = TILES.filter(({ isOnPhone }) => isWide || isOnPhone);
  const figures = getPeriodFigures(period);
  const hasLongValue = tiles.some(
    ({ metric }) => formatAdMetric(metric, figures, currency).length > MAX_SHORT_VALUE_LENGTH,
  );

  return (
    <>
      <Grid
        minItemWidth={hasLongValue ? 136 : 96}
        maxColumns={tiles.length}
        gap={isWide ? 'md' : 'sm'}
      >
        {tiles.map(({ metric, icon, tone }) => (
          <StatTile
            key={metric}
            label={t(`metrics.${metric}`)}
            value={formatAdMetric(metric, figures, currency)}
            icon={isWide ? icon : undefined}
            tone={tone}
            footer={
              <AdChange metric={metric} comparison={summary.comparison} currency={currency} />
            }
            onPress={() => setExplainedMetric(metric)}
          />
        ))}
      </Grid>
      {explainedMetric && (
        <ExplanationSheet
          isOpen
          onClose={() => setExplainedMetric(undefined)}
          title={t(`metrics.${explainedMetric}`)}
          subtitle={formatDateRange(getPeriodRange(period), today)}
          value={formatAdMetric(explainedMetric, figures, currency)}
          description={t(`explanations.${explainedMetric}`)}
          rows={
            explainedMetric === 'share'
              ? explainSpendShare(period, currency)
              : explainAdMetric(explainedMetric, figures, currency)
          }
        />
      )}
    </>
  );
}
