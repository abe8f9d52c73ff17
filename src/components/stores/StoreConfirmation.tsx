import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmStoreMutation } from '@/lib/api/generated';
import { replaceScreen } from '@/navigation/navigate';

import { PendingConfirmation } from './PendingConfirmation';

export function StoreConfirmation(props: { code: string; onRestart: () => void }) {
  const { t } = useTranslation('stores');
  const mutation = useConfirmStoreMutation({ fixedCacheKey: props.code });
  const store = mutation[1].data;

  useEffect(() => {
    if (store) replaceScreen('FirstSync', { storeId: store.id });
  }, [store]);

  return (
    <PendingConfirmation
      {...props}
      icon="storefront-outline"
      title={t('confirmation.title')}
      mutation={mutation}
    />
  );
}
