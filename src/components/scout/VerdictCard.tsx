import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { useState } from 'react';
import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { explainEstimate } from '@/lib/scout/explainEstimate';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { formatPercent } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import type { CompleteEstimate, EstimateInputs } from '@/lib/scout/profitEstimate';

const APPEARANCES = {
  meetsTarget: { tone: 'positive', icon: 'checkmark-circle' },
  belowTarget: { tone: 'warning', icon: 'alert-circle' },
  loss: { tone: 'negative', icon: 'close-circle' },
  noCost: { tone: 'brand', icon: 'pricetag' },
} as const;

type Props = { inputs: EstimateInputs; estimate: CompleteEstimate; currency: string };

/** Leads with the profit once there is a cost, and with the most to pay until then. */
export function VerdictCard({ inputs, estimate, currency }: Props) {
  const { t } = useTranslation('scout', { keyPrefix: 'verdict' });
  const [isExplaining, setIsExplaining] = useState(false);
  const { outcome, maxCost, proceeds } = estimate;
  const verdict = outcome?.verdict ?? (maxCost === null ? 'loss' : 'noCost');
  const { tone, icon } = APPEARANCES[verdict];
  const isProfitShown = verdict !== 'noCost';
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompact();
  const align = hasLargeText || isCompact ? 'left' : 'right';
  const returnRatio = outcome?.returnRatio ?? null;

  useAnnouncement(t(verdict));

  function describeMaxCost(): string {
    if (maxCost === null) return t('noProfitableCost');
    return outcome
      ? t('maxCost', { amount: formatMoney(maxCost, currency) })
      : t('forTarget', { percent: inputs.targetReturnPercent });
  }

  return (
    <>
      <Card tone={tone} onPress={() => setIsExplaining(true)}>
        <Row justify="between" wrap aria-live="polite">
          <Stack gap="xs" style={styles.headline}>
            <Row gap="xs">
              <Icon name={icon} size={16} color={tone} />
              <AppText variant="label" weight="semibold" color={tone}>
                {t(verdict)}
              </AppText>
              <Icon name="information-circle-outline" size={15} color={tone} />
            </Row>
            <Row align="baseline" gap="xs" wrap>
              <AppText variant="title" weight="bold" color={tone}>
                {formatMoney(Math.abs(outcome?.profit ?? maxCost ?? proceeds), currency, {
                  isEstimate: true,
                })}
              </AppText>
              {isProfitShown && (
                <AppText variant="label" color={tone}>
                  {t(verdict === 'loss' ? 'lossAmount' : 'profit')}
                </AppText>
              )}
            </Row>
          </Stack>
          <Stack gap="xs">
            {returnRatio !== null && (
              <AppText weight="semibold" color={tone} align={align}>
                {t('return', { percent: formatPercent(returnRatio, 0) })}
              </AppText>
            )}
            <AppText variant="caption" color={tone} align={align}>
              {describeMaxCost()}
            </AppText>
          </Stack>
        </Row>
      </Card>
      <ExplanationSheet
        isOpen={isExplaining}
        onClose={() => setIsExplaining(false)}
        title={t('explanationTitle')}
        rows={explainEstimate(inputs, estimate, currency)}
        note={t('explanationNote')}
      />
    </>
  );
}

const styles = StyleSheet.create({ headline: { maxWidth: '100%' } });
