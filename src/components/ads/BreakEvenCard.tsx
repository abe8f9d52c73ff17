import { KeyValueRow } from '@/components/common/KeyValueRow';
import { explainAdMetric } from '@/lib/ads/explainAdMetric';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { TextLink } from '@/components/common/TextLink';
import { formatAdMetric, getAcosTone, getAdMetricValue } from '@/lib/ads/adMetrics';
import type { AdPeriod, AdSummary } from '@/lib/api/generated';
import { formatPercent } from '@/lib/format/numbers';
import { navigate } from '@/navigation/navigate';

import { AdChange } from './AdChange';

const SCALE_MARGIN = 1.25;

type Props = {
  summary: AdSummary;
  period: AdPeriod;
  currency: string;
  /** Lists the spend and sales, where the card has room for them. */
  hasOperands?: boolean;
};

export function BreakEvenCard({ summary, period: { totals }, currency, hasOperands }: Props) {
  const { t } = useTranslation('ads');
  const { break_even_acos: breakEvenAcos } = summary;
  const acos = getAdMetricValue('acos', totals);
  const tone = getAcosTone(totals, breakEvenAcos);
  const threshold = Math.max(breakEvenAcos ?? 0, 0);
  const scale = Math.max(acos ?? 0, threshold) * SCALE_MARGIN || 1;
  const hasVerdict = tone !== 'neutral' && breakEvenAcos !== null;

  return (
    <Card
      title={t('metrics.acos')}
      style={styles.card}
      action={
        hasVerdict && (
          <Badge tone={tone} label={t(`breakEven.${tone === 'positive' ? 'below' : 'above'}`)} />
        )
      }
    >
      <Row wrap justify="between" align="baseline">
        <Row>
          <AppText variant="title">{formatAdMetric('acos', totals, currency)}</AppText>
          <AdChange metric="acos" comparison={summary.comparison} currency={currency} />
        </Row>
        {breakEvenAcos !== null && (
          <AppText variant="label" color="secondary">
            {t('breakEven.value', { value: formatPercent(threshold) })}
          </AppText>
        )}
      </Row>
      {hasVerdict && (
        <ProgressBar
          label={t('breakEven.bar')}
          tone={tone}
          fraction={acos === null ? 1 : acos / scale}
          markerFraction={threshold / scale}
        />
      )}
      {hasOperands &&
        explainAdMetric('acos', totals, currency).map((row) => (
          <KeyValueRow key={row.label} {...row} />
        ))}
      <AppText variant="caption" color="secondary">
        {t(breakEvenAcos === null ? 'breakEven.unknown' : 'explanations.acos')}
      </AppText>
      {breakEvenAcos === null && (
        <TextLink
          hasChevron
          label={t('breakEven.addCosts')}
          onPress={() => navigate('MissingCosts', { currency })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
