import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { darkColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import type { Change } from '@/lib/format/change';
import {
  formatCompactNumber,
  formatDecimal,
  formatInteger,
  formatPercent,
} from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';

import { AppText } from './AppText';
import { Row } from './Row';

const COMPACT_RATIO = 10;

type Props = {
  change: Change | null;
  /** Formats an `amount` change as money. */
  currency?: string;
  /** An increase is unfavorable, as for refunds. */
  isInverted?: boolean;
  variant?: 'text' | 'badge' | 'header';
};

function formatMagnitude({ kind, value }: Change, currency: string | undefined): string {
  const magnitude = Math.abs(value);
  if (kind !== 'amount' && magnitude >= COMPACT_RATIO)
    return formatCompactNumber(magnitude * 100) + (kind === 'percent' ? '%' : '');
  if (kind === 'percent') return formatPercent(magnitude);
  if (kind === 'points') return formatDecimal(magnitude * 100);
  return currency
    ? formatMoney(magnitude, currency, { isWhole: magnitude >= 10_000 })
    : formatInteger(magnitude);
}

export function ChangeIndicator({ change, currency, isInverted = false, variant = 'text' }: Props) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  if (change === null) return null;

  const magnitude = formatMagnitude(change, currency);
  const value = change.kind === 'points' ? t('change.points', { value: magnitude }) : magnitude;
  const hasChanged = /[1-9]/.test(magnitude);
  const direction = change.value > 0 ? 'up' : 'down';
  const isFavorable = (direction === 'up') !== isInverted;
  const changeTone = isFavorable ? 'positive' : 'negative';
  const { text, tint } = (variant === 'header' ? darkColors : colors).tones[
    hasChanged ? changeTone : 'neutral'
  ];

  return (
    <Row
      accessible
      role="img"
      aria-label={hasChanged ? t(`change.${direction}`, { value }) : t('change.none')}
      gap="xs"
      style={
        variant !== 'text' && [
          styles.badge,
          { backgroundColor: variant === 'header' ? colors.headerControl : tint },
        ]
      }
    >
      {hasChanged && <Ionicons aria-hidden name={`caret-${direction}`} size={11} color={text} />}
      <AppText variant="micro" weight="semibold" style={{ color: text }}>
        {hasChanged ? value : t('change.none')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.pill },
});
