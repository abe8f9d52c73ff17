import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { Grid } from '@/components/common/Grid';
import { StatTile } from '@/components/common/StatTile';
import type { CustomerSummary } from '@/lib/api/generated';
import { divideOrNull, formatInteger, formatPercent, UNKNOWN_VALUE } from '@/lib/format/numbers';

export function CustomerSummaryTiles({ summary }: { summary: CustomerSummary }) {
  const { t } = useTranslation('analytics', { keyPrefix: 'customers' });
  const [isExplained, setIsExplained] = useState(false);
  const repeatRate = divideOrNull(summary.repeat_customer_count, summary.customer_count);
  const coverage = divideOrNull(summary.identified_order_count, summary.order_count);
  // Orders without any known buyer came from an unknown number of customers.
  const count = {
    label: t('count'),
    value: coverage === 0 ? UNKNOWN_VALUE : formatInteger(summary.customer_count),
  };
  const repeat = { label: t('repeatRate'), value: formatPercent(repeatRate) };
  const identified = { label: t('coverage'), value: formatPercent(coverage, 0) };
  return (
    <>
      <Grid minItemWidth={104} gap="sm">
        {[count, repeat, identified].map((tile) => (
          <StatTile key={tile.label} {...tile} onPress={() => setIsExplained(true)} />
        ))}
      </Grid>
      <ExplanationSheet
        isOpen={isExplained}
        onClose={() => setIsExplained(false)}
        title={t('title')}
        description={t('description')}
        rows={[
          { label: t('repeatCount'), value: formatInteger(summary.repeat_customer_count) },
          count,
          { ...repeat, isTotal: true },
          { label: t('identifiedOrders'), value: formatInteger(summary.identified_order_count) },
          { label: t('allOrders'), value: formatInteger(summary.order_count) },
          { ...identified, isTotal: true },
        ]}
        note={t('privacy')}
      />
    </>
  );
}
