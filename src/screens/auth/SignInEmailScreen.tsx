import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { SignInStep } from '@/components/auth/SignInStep';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useZodForm } from '@/hooks/useZodForm';
import { isConnectionError } from '@/lib/api/apiError';
import { useRequestCodeMutation } from '@/lib/api/generated';
import { createEmailSchema } from '@/lib/forms/schemas';

export default function SignInEmailScreen() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const form = useZodForm(z.object({ email: createEmailSchema() }), { email: '' });
  const [requestCode, { error, isLoading }] = useRequestCodeMutation();

  const submitEmail = form.handleSubmit(async ({ email }) => {
    const result = await requestCode({ codeRequest: { email } });
    if (!result.error) navigation.navigate('SignInCode', { email });
  });

  return (
    <SignInStep
      title={t('email.pageTitle')}
      icon="mail-outline"
      heading={t('email.heading')}
      description={t('email.description')}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void submitEmail()}
      />
      <ErrorBanner error={error} />
      <Button
        label={t(isConnectionError(error) ? 'retry' : 'email.submit')}
        isLoading={isLoading}
        onPress={() => void submitEmail()}
      />
      <AppText variant="caption" color="secondary" align="center">
        {t('email.note')}
      </AppText>
    </SignInStep>
  );
}
