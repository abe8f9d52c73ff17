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
import { formatMetricFigure, getMetricChange, type Metric } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

import { MetricChange } from './MetricChange';

const LONG_FIGURE_LENGTH = 13;

type Props = {
  metric: Metric;
  report: SalesReport;
  onExplain: (metric: Metric) => void;
};

export function MetricHero({ metric, report, onExplain }: Props) {
  const { t } = useTranslation('dashboard');
  const figure = formatMetricFigure(metric, report);
  const action = getMetricChange('profit', report) && (
    <ProfitChangeLink currency={report.currency} />
  );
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
        <Stack
          gap="xs"
          style={{ flexGrow: 1, alignItems: 'flex-end', paddingBottom: action ? 0 : 10 }}
        >
          <MetricChange metric={metric} report={report} variant="header" />
          {action}
        </Stack>
      </Row>
      <NetProfitLink report={report} isOnHeader />
    </Stack>
  );
}
