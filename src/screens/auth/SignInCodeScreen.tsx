import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { SignInStep } from '@/components/auth/SignInStep';
import { Button } from '@/components/common/Button';
import { Input } from '@/components/common/Input';
import { Stack } from '@/components/common/Stack';
import { typography } from '@/constants/fonts';
import { spacing } from '@/constants/spacing';
import { isConnectionError } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { useVerifyCodeMutation } from '@/lib/api/generated';
import type { RootStackParamList } from '@/navigation/paramLists';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/sessionSlice';

const CODE_LENGTH = 6;

export default function SignInCodeScreen() {
  const { email } = useRoute<RouteProp<RootStackParamList, 'SignInCode'>>().params;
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

  function changeCode(text: string) {
    // A pasted code may contain spaces or a dash.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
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
      <Input
        label={t('code.label')}
        value={code}
        onChangeText={changeCode}
        error={isIncomplete ? t('code.incomplete') : requestError}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onSubmitEditing={() => void submitCode(code)}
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

const styles = StyleSheet.create({
  code: { ...typography.title, letterSpacing: spacing.md, textAlign: 'center' },
});
