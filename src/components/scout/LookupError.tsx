import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { useHasAccess } from '@/hooks/useAccess';
import { getErrorCode, isApiError } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { navigate } from '@/navigation/navigate';

import type { Lookup } from './useLookup';

export function LookupError({ lookup }: { lookup: Lookup }) {
  const { t } = useTranslation('scout', { keyPrefix: 'lookup' });
  const isOwner = useHasAccess({ role: 'owner' });
  const { error, request } = lookup;
  const errorCode = getErrorCode(error);
  const dismissAction = { label: t('dismiss'), onPress: lookup.reset };

  if (errorCode === 'marketplace_product_not_found') {
    return (
      <EmptyState
        isPlain
        icon="search-outline"
        tone="neutral"
        title={t('notFound.title')}
        message={t('notFound.message', { code: request?.code })}
        secondaryAction={dismissAction}
      />
    );
  }
  if (errorCode === 'scan_limit_reached') {
    const upgradeAction = { label: t('limit.action'), onPress: () => navigate('Subscription') };
    return (
      <EmptyState
        isPlain
        icon="lock-closed-outline"
        title={t('limit.title')}
        message={t(isOwner ? 'limit.ownerMessage' : 'limit.memberMessage')}
        action={isOwner ? upgradeAction : undefined}
        secondaryAction={dismissAction}
      />
    );
  }
  const isMisread = isApiError(error) && error.status === 422;
  return (
    <EmptyState
      isPlain
      icon="cloud-offline-outline"
      tone="warning"
      title={t('failed')}
      message={isMisread ? t('misread') : getErrorMessage(error)}
      action={isMisread ? undefined : { label: t('retry'), onPress: lookup.retry }}
      secondaryAction={dismissAction}
    />
  );
}
