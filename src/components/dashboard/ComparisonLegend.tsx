import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartLegend } from '@/components/charts/ChartLegend';
import { AppText } from '@/components/common/AppText';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { TextLink } from '@/components/common/TextLink';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import { formatDateRange } from '@/lib/dates/format';
import { getComparisonRange } from '@/lib/dates/periods';
import type { SalesReport } from '@/lib/sales/salesReport';

const COMPARISON_KINDS = ['previous', 'last_year'] as const;

/** Names the chart's periods, and lets the seller choose which one to compare with. */
export function ComparisonLegend({ report }: { report: SalesReport }) {
  const { t } = useTranslation('dashboard');
  const { isComparing, comparisonKind, period, today, updateFilters } = useSalesFilters();
  const [isChoosing, setIsChoosing] = useState(false);
  const { current, comparison } = report;

  return (
    <Stack gap="xs">
      <Row wrap justify="between">
        <ChartLegend
          items={[
            { label: formatDateRange(current.range, today), tone: 'brand' },
            ...(comparison
              ? [
                  {
                    label: formatDateRange(comparison.range, current.range.start),
                    tone: 'accent',
                  } as const,
                ]
              : []),
          ]}
        />
        {isComparing && (
          <TextLink
            label={t('comparison.change')}
            accessibilityLabel={t('comparison.changeLabel')}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Row>
      {isComparing && !comparison && current.sums !== null && (
        <AppText variant="caption" color="secondary">
          {t('comparison.notCovered', {
            range: formatDateRange(getComparisonRange(current.range, comparisonKind), today),
          })}
        </AppText>
      )}
      <OptionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('comparison.title')}
        subtitle={t(period.preset === 'custom' ? 'comparison.wholeDays' : 'comparison.sameTime')}
        options={COMPARISON_KINDS.map((kind) => ({
          value: kind,
          label: t(`comparison.${kind}`),
          description: formatDateRange(getComparisonRange(current.range, kind), today),
        }))}
        value={comparisonKind}
        onChange={(kind) => updateFilters({ comparisonKind: kind })}
      />
    </Stack>
  );
}
