import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import SubscriptionPanel from '@/components/billing/SubscriptionPanel';
import { Screen } from '@/components/common/Screen';
import { useHasAccess } from '@/hooks/useAccess';
import { useAccount, useRefreshAccount } from '@/hooks/useAccount';
import { goBack } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function SubscriptionScreen() {
  const { t } = useTranslation('billing');
  const { organization } = useAccount();
  const refreshAccount = useRefreshAccount();
  const requiredTier = useRouteParams('Subscription')?.requiredTier;
  const hasRequiredTier = useHasAccess({ tier: requiredTier });
  const isUnlocked = requiredTier !== undefined && hasRequiredTier;

  useEffect(() => {
    if (isUnlocked) goBack();
  }, [isUnlocked]);

  return (
    <Screen title={t('title')} subtitle={organization.name} onRefresh={refreshAccount}>
      <SubscriptionPanel requiredTier={isUnlocked ? undefined : requiredTier} />
    </Screen>
  );
}
