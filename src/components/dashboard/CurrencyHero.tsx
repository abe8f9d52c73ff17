import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Grid } from '@/components/common/Grid';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { MAX_CHROME_FONT_SCALE } from '@/constants/fonts';
import { formatMetricFigure, getHeroMetric, type Metric } from '@/lib/sales/metrics';
import { formatMarketplaceNames } from '@/lib/sales/reportText';
import type { SalesReport } from '@/lib/sales/salesReport';

import { MetricChange } from './MetricChange';

type Props = {
  reports: readonly SalesReport[];
  onExplain: (metric: Metric, currency: string) => void;
};

/** The leading figure of every currency, so that none needs scrolling under "All marketplaces". */
export function CurrencyHero({ reports, onExplain }: Props) {
  const { t } = useTranslation('dashboard');
  return (
    <Grid minItemWidth={260} gap="md">
      {reports.map((report) => {
        const metric = getHeroMetric(report);
        return (
          <Touchable
            key={report.currency}
            testID={`hero-${report.currency}`}
            accessibilityHint={t('explainHint')}
            onPress={() => onExplain(metric, report.currency)}
          >
            <AppText variant="caption" color="onHeaderSecondary">
              {`${t(`metrics.${metric}`)} · ${formatMarketplaceNames(report)}`}
            </AppText>
            <Row wrap>
              <AppText
                variant="title"
                weight="bold"
                color="onHeader"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {formatMetricFigure(metric, report)}
              </AppText>
              <MetricChange metric={metric} report={report} variant="header" />
            </Row>
          </Touchable>
        );
      })}
    </Grid>
  );
}
