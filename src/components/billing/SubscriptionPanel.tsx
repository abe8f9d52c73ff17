import { useIsWide } from '@/hooks/useIsWide';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Columns } from '@/components/common/Columns';
import { RowGroup } from '@/components/common/RowGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { Stack } from '@/components/common/Stack';
import { ScreenState } from '@/components/shell/ScreenState';
import { useAccount } from '@/hooks/useAccount';
import { usePurchase } from '@/hooks/usePurchase';
import { meetsTier } from '@/lib/account/access';
import {
  useGetEntitlementQuery,
  useListBillingPlansQuery,
  type BillingPlan,
  type Tier,
} from '@/lib/api/generated';

import { CurrentPlanCard } from './CurrentPlanCard';
import { LegalNotice } from './LegalNotice';
import { PlanCard } from './PlanCard';
import { PurchaseStatus } from './PurchaseStatus';
import { RestoreSheet } from './RestoreSheet';

const PLAN_SKELETON_HEIGHT = 280;

type Props = {
  /** The tier of the locked feature, if any. */
  requiredTier?: Tier;
  /** Whether that feature would still lack a connection to Amazon after the upgrade. */
  needsAmazon?: boolean;
};

/** The owner's subscription content. */
export default function SubscriptionPanel({ requiredTier, needsAmazon }: Props) {
  const { t } = useTranslation('billing');
  const { tier } = useAccount();
  const isWide = useIsWide();
  const plansQuery = useListBillingPlansQuery();
  const { currentData: entitlement } = useGetEntitlementQuery();
  const { purchase, startPurchase, stopWaiting } = usePurchase();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  const subscription = entitlement?.subscription ?? null;
  const isBusy = purchase?.status === 'opening' || purchase?.status === 'waiting';

  // On a phone the suggested plan comes first, so that it is visible without scrolling.
  const suggestedTier = requiredTier ?? (tier === 'none' ? 'starter' : 'all_inclusive');
  const orderPlans = (plans: BillingPlan[]) =>
    suggestedTier === 'all_inclusive' && !isWide ? [...plans].reverse() : plans;

  return (
    <Stack>
      <CurrentPlanCard
        entitlement={entitlement}
        requiredTier={requiredTier}
        needsAmazon={needsAmazon}
      />
      <ScreenState
        query={plansQuery}
        skeleton={
          <Columns>
            <SkeletonCard height={PLAN_SKELETON_HEIGHT} />
            <SkeletonCard height={PLAN_SKELETON_HEIGHT} />
          </Columns>
        }
      >
        {({ plans, terms_url, privacy_url }) => (
          <>
            <Columns>
              {orderPlans(plans).map((plan) => (
                <PlanCard
                  key={plan.tier}
                  plan={plan}
                  isSuggested={plan.tier === suggestedTier && !meetsTier(tier, plan.tier)}
                  unlocksFeature={plan.tier === requiredTier}
                  isLoading={isBusy && purchase.tier === plan.tier}
                  disabled={isBusy}
                  onPurchase={() => void startPurchase(plan.tier)}
                >
                  {purchase?.tier === plan.tier && (
                    <PurchaseStatus
                      purchase={purchase}
                      onRestore={() => setIsRestoreOpen(true)}
                      onStopWaiting={stopWaiting}
                    />
                  )}
                </PlanCard>
              ))}
            </Columns>
            <RowGroup>
              <SettingsRow
                icon="refresh-outline"
                tone="info"
                title={t('restore.title')}
                subtitle={t('restore.subtitle')}
                onPress={() => setIsRestoreOpen(true)}
              />
              {subscription && (
                <SettingsRow
                  icon="open-outline"
                  tone="violet"
                  title={t('manage.title')}
                  subtitle={t('manage.subtitle', { store: t(`stores.${subscription.app_store}`) })}
                  onPress={() => void Linking.openURL(subscription.manage_url)}
                />
              )}
            </RowGroup>
            <LegalNotice termsUrl={terms_url} privacyUrl={privacy_url} />
          </>
        )}
      </ScreenState>
      {isRestoreOpen && <RestoreSheet onClose={() => setIsRestoreOpen(false)} />}
    </Stack>
  );
}
