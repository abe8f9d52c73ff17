import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Fill } from '@/components/common/Fill';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useAccount } from '@/hooks/useAccount';
import type { Entitlement, Tier } from '@/lib/api/generated';
import { describeEntitlement, hasPaymentProblem } from '@/lib/billing/describeEntitlement';

import { TIER_ICONS } from './tierIcons';

type Props = { entitlement: Entitlement | undefined; requiredTier?: Tier };

export function CurrentPlanCard({ entitlement, requiredTier }: Props) {
  const { t } = useTranslation(['billing', 'navigation', 'states']);
  const { tier } = useAccount();
  const tierName = t(`navigation:tiers.${tier}`);
  const subscription = entitlement?.subscription;

  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={requiredTier ? 'lock-closed-outline' : TIER_ICONS[tier]}
          tone={requiredTier ? 'accent' : 'brand'}
          size={48}
        />
        {requiredTier ? (
          <Fill>
            <AppText role="heading" variant="subheading" weight="semibold">
              {t('states:locked.title', { tier: t(`navigation:tiers.${requiredTier}`) })}
            </AppText>
            <AppText variant="caption" color="secondary">
              {t('locked', { tier: tierName })}
            </AppText>
          </Fill>
        ) : (
          <Fill>
            <AppText role="heading" variant="heading">
              {t('currentPlan', { tier: tierName })}
            </AppText>
            {entitlement && (
              <AppText variant="caption" color="secondary">
                {describeEntitlement(entitlement)}
              </AppText>
            )}
          </Fill>
        )}
      </Row>
      {subscription && hasPaymentProblem(subscription) && (
        <Banner
          message={t('paymentProblem.message', { store: t(`stores.${subscription.app_store}`) })}
          action={{
            label: t('paymentProblem.action'),
            onPress: () => void Linking.openURL(subscription.manage_url),
          }}
        />
      )}
    </Card>
  );
}
