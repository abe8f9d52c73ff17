import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Fill } from '@/components/common/Fill';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { RowTile } from '@/components/common/RowTile';
import { TextLink } from '@/components/common/TextLink';
import { useIsDemo } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import type { Entitlement, Tier } from '@/lib/api/generated';
import { describeEntitlement, hasPaymentProblem } from '@/lib/billing/describeEntitlement';
import { navigate } from '@/navigation/navigate';

import { TIER_ICONS } from './tierIcons';

type Props = { entitlement: Entitlement | undefined; requiredTier?: Tier; needsAmazon?: boolean };

export function CurrentPlanCard({ entitlement, requiredTier, needsAmazon }: Props) {
  const { t } = useTranslation(['billing', 'navigation', 'states']);
  const { tier } = useAccount();
  const isDemo = useIsDemo();
  const tierName = t(`navigation:tiers.${tier}`);
  const subscription = entitlement?.subscription;

  return (
    <Card>
      <Row gap="md">
        <RowTile>
          <IconTile
            icon={requiredTier ? 'lock-closed-outline' : TIER_ICONS[tier]}
            tone={requiredTier ? 'accent' : 'brand'}
            size={48}
          />
        </RowTile>
        {requiredTier ? (
          <Fill>
            <AppText role="heading" variant="subheading" weight="semibold">
              {t('states:locked.title', { tier: t(`navigation:tiers.${requiredTier}`) })}
            </AppText>
            <AppText variant="caption" color="secondary">
              {t(needsAmazon ? 'lockedWithoutAmazon' : 'locked', { tier: tierName })}
            </AppText>
          </Fill>
        ) : (
          <Fill>
            <AppText role="heading" variant="heading">
              {t(isDemo ? 'demoPlan' : 'currentPlan', { tier: tierName })}
            </AppText>
            {entitlement && (
              <AppText variant="caption" color="secondary">
                {isDemo ? t('status.demo') : describeEntitlement(entitlement)}
              </AppText>
            )}
          </Fill>
        )}
      </Row>
      {needsAmazon && (
        <TextLink
          hasChevron
          label={t('states:needsAmazon.action')}
          onPress={() => navigate('ConnectStore')}
        />
      )}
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
