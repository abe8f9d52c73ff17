import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { isConnectionError } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { useConfirmStoreMutation } from '@/lib/api/generated';
import { replaceScreen } from '@/navigation/navigate';

interface Props {
  /** The one-time code of the return link. */
  code: string;
  onRestart: () => void;
}

export function StoreConfirmation({ code, onRestart }: Props) {
  const { t } = useTranslation(['stores', 'common']);
  // The cache key makes a link that arrives twice share one request.
  const [confirmStore, { data: store, error, isUninitialized }] = useConfirmStoreMutation({
    fixedCacheKey: code,
  });

  useEffect(() => {
    if (isUninitialized) void confirmStore({ confirmStoreRequest: { code } });
  }, [isUninitialized, confirmStore, code]);

  useEffect(() => {
    if (store) replaceScreen('FirstSync', { storeId: store.id });
  }, [store]);

  if (!error) {
    return (
      <EmptyState
        icon="storefront-outline"
        badgeIcon="link"
        title={t('confirmation.title')}
        message={t('confirmation.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="unlink-outline"
      tone="warning"
      title={t('confirmation.failedTitle')}
      message={getErrorMessage(error)}
      action={
        isConnectionError(error)
          ? {
              label: t('common:actions.retry'),
              onPress: () => void confirmStore({ confirmStoreRequest: { code } }),
            }
          : { label: t('confirmation.restart'), onPress: onRestart }
      }
    />
  );
}
