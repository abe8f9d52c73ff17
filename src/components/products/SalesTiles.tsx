import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { Grid } from '@/components/common/Grid';
import { StatTile } from '@/components/common/StatTile';
import { buildSalesFigures, type SalesMetric } from '@/lib/products/salesFigures';
import type { SalesTotals } from '@/lib/products/salesWindow';

const TILES = [
  { metric: 'revenue', icon: 'cash-outline', tone: 'brand' },
  { metric: 'profit', icon: 'wallet-outline', tone: 'positive' },
  { metric: 'margin', icon: 'pie-chart-outline', tone: 'violet' },
  { metric: 'refunds', icon: 'return-down-back-outline', tone: 'negative' },
] as const;

type Props = { totals: SalesTotals; currency: string; period: string };

/** A SKU's totals for `period`. Each tile opens its arithmetic. */
export function SalesTiles({ totals, currency, period }: Props) {
  const { t } = useTranslation(['products', 'dashboard']);
  const [explainedMetric, setExplainedMetric] = useState<SalesMetric | null>(null);
  const figures = buildSalesFigures(totals, currency);
  const coveredRevenue = totals.covered_revenue_amount;

  return (
    <>
      <Grid minItemWidth={140} maxColumns={4}>
        {TILES.map(({ metric, icon, tone }) => (
          <StatTile
            key={metric}
            icon={icon}
            tone={tone}
            label={t(`dashboard:metrics.${metric}`)}
            value={figures[metric].value}
            onPress={() => setExplainedMetric(metric)}
          />
        ))}
      </Grid>
      {coveredRevenue < totals.revenue_amount && (
        <Banner message={t(coveredRevenue > 0 ? 'sales.partlyCovered' : 'sales.uncovered')} />
      )}
      {explainedMetric && (
        <ExplanationSheet
          isOpen
          onClose={() => setExplainedMetric(null)}
          title={t(`dashboard:metrics.${explainedMetric}`)}
          subtitle={period}
          description={t(`dashboard:definitions.${explainedMetric}`)}
          {...figures[explainedMetric]}
        />
      )}
    </>
  );
}
