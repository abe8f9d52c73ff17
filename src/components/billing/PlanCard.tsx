import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Fill } from '@/components/common/Fill';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { RowTile } from '@/components/common/RowTile';
import { Stack } from '@/components/common/Stack';
import type { Theme } from '@/constants/theme';
import { useCanEdit } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { meetsTier } from '@/lib/account/access';
import type { BillingPlan } from '@/lib/api/generated';
import { formatMoney } from '@/lib/money/format';

import { TIER_ICONS } from './tierIcons';

interface Props {
  plan: BillingPlan;
  isSuggested: boolean;
  unlocksFeature: boolean;
  isLoading: boolean;
  disabled: boolean;
  onPurchase: () => void;
  /** The status of this plan's purchase. */
  children?: ReactNode;
}

export function PlanCard({
  plan,
  isSuggested,
  unlocksFeature,
  isLoading,
  disabled,
  onPurchase,
  children,
}: Props) {
  const { t } = useTranslation(['billing', 'navigation']);
  const styles = useThemedStyles(createStyles);
  const { tier: currentTier } = useAccount();
  const canPurchase = useCanEdit('owner');
  const tierName = t(`navigation:tiers.${plan.tier}`);
  const isOwned = meetsTier(currentTier, plan.tier);

  return (
    <Card style={[styles.growing, isSuggested && styles.suggested]}>
      <Row justify="between" wrap>
        <Row gap="md">
          <RowTile>
            <IconTile icon={TIER_ICONS[plan.tier]} tone={isSuggested ? 'accent' : 'brand'} />
          </RowTile>
          <AppText role="heading" variant="heading">
            {tierName}
          </AppText>
        </Row>
        {isOwned && (
          <Badge
            tone={plan.tier === currentTier ? 'positive' : 'neutral'}
            label={t(plan.tier === currentTier ? 'plan.current' : 'plan.included')}
          />
        )}
        {unlocksFeature && <Badge tone="accent" label={t('plan.unlocks')} />}
      </Row>
      <Row align="baseline" wrap>
        <AppText variant="hero">{formatMoney(plan.price_amount, plan.currency)}</AppText>
        <AppText color="secondary">{t('plan.period', { count: plan.period_months })}</AppText>
      </Row>
      <Stack gap="sm">
        {plan.benefits.map((benefit) => (
          <Row key={benefit} align="start">
            <Icon name="checkmark-circle" color="positive" size={20} />
            <Fill>
              <AppText variant="label">{benefit}</AppText>
            </Fill>
          </Row>
        ))}
      </Stack>
      {!isOwned && (
        <Button
          label={t('plan.purchase', { tier: tierName })}
          variant={isSuggested ? 'primary' : 'secondary'}
          isLoading={isLoading}
          disabled={disabled || !canPurchase}
          onPress={onPurchase}
        />
      )}
      {children}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    growing: { flexGrow: 1 },
    suggested: { borderWidth: 2, borderColor: colors.accent },
  });
