import { spacing } from '@/constants/spacing';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTranslation } from 'react-i18next';

import { ProfitChangeLink } from '@/components/analytics/ProfitChangeLink';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { PendingMark } from '@/components/offline/PendingMark';
import { NetProfitLink } from '@/components/profitAndLoss/NetProfitLink';
import { MAX_CHROME_FONT_SCALE } from '@/constants/fonts';
import {
  formatMetricFigure,
  getHeroMetric,
  getMetricChange,
  type Metric,
} from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

import { MetricChange } from './MetricChange';

const LONG_FIGURE_LENGTH = 13;
const DIGIT_WIDTH = 20;
/** The screen's margins, plus what stands beside the figure. */
const RESERVED_WIDTHS = { link: 164, badge: 112 };

type Props = {
  report: SalesReport;
  onExplain: (metric: Metric) => void;
};

export function MetricHero({ report, onExplain }: Props) {
  const { t } = useTranslation('dashboard');
  const metric = getHeroMetric(report);
  const figure = formatMetricFigure(metric, report);
  const action = getMetricChange('profit', report) && (
    <ProfitChangeLink currency={report.currency} />
  );
  const figureWidth = useWindowDimensions().width - RESERVED_WIDTHS[action ? 'link' : 'badge'];
  const isStacked = useHasLargeText() || figure.length * DIGIT_WIDTH > figureWidth;
  return (
    <Stack gap="sm">
      <Row wrap justify="between" align="end">
        <Touchable
          testID={`${metric}-${report.currency}`}
          accessibilityHint={t('explainHint')}
          onPress={() => onExplain(metric)}
        >
          <Row gap="xs">
            <AppText variant="caption" color="onHeaderSecondary">
              {t(`metrics.${metric}`)}
            </AppText>
            <Icon name="information-circle-outline" size={14} color="onHeaderSecondary" />
            {metric === 'profit' && <PendingMark figure="profit" />}
          </Row>
          <AppText
            variant={figure.length > LONG_FIGURE_LENGTH ? 'title' : 'hero'}
            color="onHeader"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {figure}
          </AppText>
        </Touchable>
        <View
          style={
            isStacked ? styles.belowFigure : [styles.besideFigure, !action && styles.onBaseline]
          }
        >
          <MetricChange metric={metric} report={report} variant="header" />
          {action}
        </View>
      </Row>
      <NetProfitLink report={report} isOnHeader />
    </Stack>
  );
}

const styles = StyleSheet.create({
  besideFigure: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.xs },
  belowFigure: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  onBaseline: { paddingBottom: 10 },
});
