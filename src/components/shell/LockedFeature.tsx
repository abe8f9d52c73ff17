import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { useHasAccess } from '@/hooks/useAccess';
import type { Tier } from '@/lib/api/generated';
import { createLazyModule } from '@/lib/async/lazyModule';

import { LazyContent } from './LazyContent';

const panelModule = createLazyModule(() => import('@/components/billing/SubscriptionPanel'));

type Props = { requiredTier: Tier; needsAmazon?: boolean };

/** Shown in place of a feature that needs `requiredTier`, until the organization has it. */
export function LockedFeature({ requiredTier, needsAmazon }: Props) {
  const { t } = useTranslation(['states', 'navigation']);
  const isOwner = useHasAccess({ role: 'owner' });

  if (!isOwner) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('locked.title', { tier: t(`navigation:tiers.${requiredTier}`) })}
        message={t(needsAmazon ? 'locked.staffMessageWithoutAmazon' : 'locked.staffMessage')}
      />
    );
  }
  return (
    <LazyContent lazyModule={panelModule}>
      {({ default: SubscriptionPanel }) => (
        <SubscriptionPanel requiredTier={requiredTier} needsAmazon={needsAmazon} />
      )}
    </LazyContent>
  );
}
