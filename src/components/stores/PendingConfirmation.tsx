import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import type { IconName } from '@/components/common/Icon';
import { isConnectionError } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';

interface Props {
  icon: IconName;
  title: string;
  /** The one-time code of the return link. */
  code: string;
  /** Create it with `code` as `fixedCacheKey`, so that a link that arrives twice sends one request. */
  mutation: readonly [
    (request: { confirmStoreRequest: { code: string } }) => unknown,
    { error?: unknown; isUninitialized: boolean },
  ];
  onRestart: () => void;
}

/** Confirms an authorization, and shows its progress or its failure. */
export function PendingConfirmation({ icon, title, code, mutation, onRestart }: Props) {
  const { t } = useTranslation(['stores', 'common']);
  const [confirmCode, { error, isUninitialized }] = mutation;

  useEffect(() => {
    if (isUninitialized) void confirmCode({ confirmStoreRequest: { code } });
  }, [isUninitialized, confirmCode, code]);

  if (!error) {
    return (
      <EmptyState icon={icon} badgeIcon="link" title={title} message={t('confirmation.message')} />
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
              onPress: () => void confirmCode({ confirmStoreRequest: { code } }),
            }
          : { label: t('confirmation.restart'), onPress: onRestart }
      }
    />
  );
}
