import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Fill } from '@/components/common/Fill';
import { QuantityStepper } from '@/components/common/QuantityStepper';
import { Row } from '@/components/common/Row';
import { TextLink } from '@/components/common/TextLink';
import { useIsDemo } from '@/hooks/useAccess';
import { useIsOnline } from '@/hooks/useIsOnline';

export const REAL_SALES_PERCENT = 100;
const STEP_PERCENT = 25;
const MAX_PERCENT = 500;

type Props = { salesPercent: number; onChange: (salesPercent: number) => void };

export function WhatIfControl({ salesPercent, onChange }: Props) {
  const { t } = useTranslation('inventory', { keyPrefix: 'whatIf' });
  const isDemo = useIsDemo();
  const isAvailable = useIsOnline() && !isDemo;
  const formatChange = (percent: number) => {
    const change = percent - REAL_SALES_PERCENT;
    return change === 0 ? t('current') : `${change > 0 ? '+' : '−'}${Math.abs(change)}%`;
  };

  return (
    <Row wrap justify="between">
      <Fill style={styles.text}>
        <AppText variant="label" weight="semibold">
          {t('title')}
        </AppText>
        {salesPercent === REAL_SALES_PERCENT ? (
          <AppText variant="caption" color="secondary">
            {t(isAvailable ? 'hint' : 'unavailable')}
          </AppText>
        ) : (
          <Row>
            <TextLink label={t('reset')} onPress={() => onChange(REAL_SALES_PERCENT)} />
          </Row>
        )}
      </Fill>
      <QuantityStepper
        label={t('label')}
        value={salesPercent}
        onChange={onChange}
        step={STEP_PERCENT}
        min={STEP_PERCENT}
        max={MAX_PERCENT}
        formatValue={formatChange}
        disabled={!isAvailable}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ text: { minWidth: 150 } });
