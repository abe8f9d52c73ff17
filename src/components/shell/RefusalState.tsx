import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { useCanEdit } from '@/hooks/useAccess';
import type { AccessRefusal } from '@/lib/account/access';
import { navigate } from '@/navigation/navigate';

import { LockedFeature } from './LockedFeature';

/** Explains why a feature is unavailable, and offers what makes it available. */
export function RefusalState({ refusal }: { refusal: AccessRefusal }) {
  const { t } = useTranslation('states');
  const canConnectStore = useCanEdit('owner');

  if (refusal.reason === 'tier')
    return <LockedFeature requiredTier={refusal.tier} needsAmazon={refusal.needsAmazon} />;
  if (refusal.reason === 'role') {
    return (
      <EmptyState
        icon="key-outline"
        title={t(`role.${refusal.role}.title`)}
        message={t(`role.${refusal.role}.message`)}
      />
    );
  }
  return (
    <EmptyState
      icon="storefront-outline"
      badgeIcon="link"
      title={t(`${refusal.reason}.title`)}
      message={t(canConnectStore ? `${refusal.reason}.message` : 'askOwnerToConnect')}
      action={
        canConnectStore
          ? { label: t(`${refusal.reason}.action`), onPress: () => navigate('ConnectStore') }
          : undefined
      }
    />
  );
}
