import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { showToast } from '@/components/common/toast';
import { useCanEdit } from '@/hooks/useAccess';
import { useBilling } from '@/hooks/useBilling';
import { useZodForm } from '@/hooks/useZodForm';
import { invalidateServerData } from '@/lib/api/baseApi';
import { getErrorMessage } from '@/lib/api/errorMessage';
import type { Entitlement } from '@/lib/api/generated';
import { i18n } from '@/locales';
import { useAppDispatch } from '@/store/hooks';

const schema = z.object({
  orderNumber: z
    .string()
    .trim()
    .regex(/^([a-z\d][a-z\d.-]{4,63})?$/i, i18n.t('billing:restore.invalid')),
});

export function RestoreSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['billing', 'navigation']);
  const billing = useBilling();
  const dispatch = useAppDispatch();
  const canRestore = useCanEdit('owner');
  const { control, handleSubmit, setError, formState } = useZodForm(schema, { orderNumber: '' });
  const [isNothingFound, setIsNothingFound] = useState(false);

  function showResult({ subscription }: Entitlement) {
    dispatch(invalidateServerData());
    if (subscription?.state !== 'active' && subscription?.state !== 'grace_period') {
      return setIsNothingFound(true);
    }
    const tier = t(`navigation:tiers.${subscription.tier}`);
    showToast({ message: t('activated', { tier }), tone: 'positive' });
    onClose();
  }

  const submit = handleSubmit(({ orderNumber }) => {
    setIsNothingFound(false);
    return billing
      .restore(orderNumber || undefined)
      .then(showResult, (error) => setError('orderNumber', { message: getErrorMessage(error) }));
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('restore.title')}
      footer={
        <Button
          label={t('restore.submit')}
          isLoading={formState.isSubmitting}
          disabled={!canRestore}
          onPress={() => void submit()}
        />
      }
    >
      <AppText color="secondary">{t('restore.description')}</AppText>
      <TextField
        control={control}
        name="orderNumber"
        label={t('restore.label')}
        hint={t('restore.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => void submit()}
      />
      {isNothingFound && <Banner message={t('restore.nothingFound')} />}
    </Sheet>
  );
}
