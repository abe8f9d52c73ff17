import { useState } from 'react';
import { useTranslation } from 'react-i18next';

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

type Props = { totals: SalesTotals; currency: string; period: string; isUploadOnly: boolean };

/** A SKU's totals for `period`. Each tile opens its arithmetic. */
export function SalesTiles({ totals, currency, period, isUploadOnly }: Props) {
  const { t } = useTranslation('dashboard');
  const [explainedMetric, setExplainedMetric] = useState<SalesMetric | null>(null);
  const figures = buildSalesFigures(totals, currency, isUploadOnly);

  return (
    <>
      <Grid minItemWidth={140} maxColumns={4}>
        {TILES.map(({ metric, icon, tone }) => (
          <StatTile
            key={metric}
            icon={icon}
            tone={tone}
            label={t(`metrics.${metric}`)}
            value={figures[metric].value}
            onPress={() => setExplainedMetric(metric)}
          />
        ))}
      </Grid>
      {explainedMetric && (
        <ExplanationSheet
          isOpen
          onClose={() => setExplainedMetric(null)}
          title={t(`metrics.${explainedMetric}`)}
          subtitle={period}
          description={t(`definitions.${explainedMetric}`)}
          {...figures[explainedMetric]}
        />
      )}
    </>
  );
}
