import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingConfirmation } from '@/components/stores/PendingConfirmation';
import { useConfirmAdsMutation } from '@/lib/api/generated';
import { navigationRef } from '@/navigation/navigate';

function clearCode() {
  navigationRef.setParams({ code: undefined });
}

export function AdsConfirmation({ code }: { code: string }) {
  const { t } = useTranslation('ads');
  const mutation = useConfirmAdsMutation({ fixedCacheKey: code });
  const { isSuccess } = mutation[1];

  useEffect(() => {
    if (isSuccess) clearCode();
  }, [isSuccess]);

  return (
    <PendingConfirmation
      icon="megaphone-outline"
      title={t('connect.confirming')}
      code={code}
      mutation={mutation}
      onRestart={clearCode}
    />
  );
}
