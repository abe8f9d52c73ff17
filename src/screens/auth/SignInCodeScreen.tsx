import SignInEmailScreen from './SignInEmailScreen';
import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { SignInStep } from '@/components/auth/SignInStep';
import { Button } from '@/components/common/Button';
import { Stack } from '@/components/common/Stack';
import { isConnectionError } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { useVerifyCodeMutation } from '@/lib/api/generated';
import type { RootStackParamList } from '@/navigation/paramLists';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/sessionSlice';

export default function SignInCodeScreen() {
  // A typed or shortened URL can lack the address.
  const email = useRoute<RouteProp<RootStackParamList, 'SignInCode'>>().params?.email;
  return email ? <CodeStep email={email} /> : <SignInEmailScreen />;
}

function CodeStep({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [verifyCode, { error, isLoading, reset: resetError }] = useVerifyCodeMutation();
  const requestError = error && getErrorMessage(error);

  async function submitCode(digits: string) {
    setIsIncomplete(digits.length < CODE_LENGTH);
    if (digits.length < CODE_LENGTH || isLoading) return;
    const { data } = await verifyCode({ verifyRequest: { email, code: digits } });
    if (data) dispatch(signedIn(data.token));
  }

  function changeCode(digits: string) {
    if (digits === code || isLoading) return;
    setCode(digits);
    setIsIncomplete(false);
    resetError();
    if (digits.length === CODE_LENGTH) void submitCode(digits);
  }

  return (
    <SignInStep
      title={t('code.pageTitle')}
      icon="key-outline"
      heading={t('code.heading')}
      description={t('code.description', { email })}
    >
      <CodeInput
        value={code}
        onChange={changeCode}
        error={isIncomplete ? t('code.incomplete') : requestError}
        onSubmit={() => void submitCode(code)}
      />
      <Stack gap="xs">
        <Button
          label={t(isConnectionError(error) ? 'retry' : 'code.submit')}
          isLoading={isLoading}
          onPress={() => void submitCode(code)}
        />
        <ResendCodeButton email={email} onResent={() => changeCode('')} />
      </Stack>
    </SignInStep>
  );
}
