import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionCodeSheet } from '@/components/account/DeletionCodeSheet';
import { DeletionSummary } from '@/components/account/DeletionSummary';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/SkeletonList';
import { showToast } from '@/components/common/toast';
import { ScreenState } from '@/components/shell/ScreenState';
import { useIsDemo } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { useGetProfileQuery, useRequestCodeMutation } from '@/lib/api/generated';

export default function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { email } = useAccount().user;
  const isDemo = useIsDemo();
  const query = useGetProfileQuery();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendCode() {
    const { error } = await requestCode({ codeRequest: { email } });
    if (error) showToast({ message: getErrorMessage(error), tone: 'negative' });
    else setIsConfirming(true);
  }

  return (
    <Screen
      title={t('deletion.title')}
      subtitle={t('deletion.subtitle')}
      isNarrow
      footer={
        <Button
          variant="danger"
          label={t('deletion.sendCode')}
          isLoading={isLoading}
          disabled={isDemo || !query.currentData}
          onPress={() => void sendCode()}
        />
      }
    >
      <ScreenState query={query} skeleton={<SkeletonList rowCount={3} />}>
        {(profile) => <DeletionSummary profile={profile} />}
      </ScreenState>
      {isConfirming && <DeletionCodeSheet email={email} onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
