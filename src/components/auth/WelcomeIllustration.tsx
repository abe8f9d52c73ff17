import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

const CURVE =
  'M2 56C18 56 28 48 44 48S72 54 86 54S112 34 128 34S156 40 170 40S196 20 212 20S240 9 258 8';

/** A decorative preview of the Dashboard and a restock suggestion. */
export function WelcomeIllustration() {
  const { t } = useTranslation('auth', { keyPrefix: 'welcome.illustration' });
  const { colors } = useTheme();
  // On the web, the hidden Welcome screen below a sign-in step has its own copy of the gradient.
  const gradientId = useId();

  return (
    <View aria-hidden>
      <Card style={styles.chartCard}>
        <Row justify="between" wrap>
          <View>
            <AppText variant="caption" color="secondary">
              {t('profitLabel')}
            </AppText>
            <AppText variant="title">{t('profit')}</AppText>
          </View>
          <Badge tone="positive" icon="caret-up" label={t('change')} />
        </Row>
        <Svg width="100%" height={80} viewBox="0 0 260 80" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.selection} stopOpacity={0.2} />
              <Stop offset="1" stopColor={colors.selection} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {[1, 79].map((y) => (
            <Line
              key={y}
              x1={0}
              x2={260}
              y1={y}
              y2={y}
              stroke={colors.border}
              strokeDasharray="3 4"
            />
          ))}
          <Path d={`${CURVE}V80H2Z`} fill={`url(#${gradientId})`} />
          <Path
            d={CURVE}
            fill="none"
            stroke={colors.selection}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </Card>
      <Card style={styles.restockCard}>
        <ListRow
          leading={<IconTile icon="cube-outline" tone="accent" />}
          title={t('restock')}
          subtitle={t('product')}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  chartCard: { width: '88%', gap: spacing.xs },
  restockCard: {
    width: '78%',
    alignSelf: 'flex-end',
    marginTop: -spacing.xl,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
