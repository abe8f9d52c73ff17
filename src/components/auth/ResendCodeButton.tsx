import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/toast';
import { useCountdown } from '@/hooks/useCountdown';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { useRequestCodeMutation } from '@/lib/api/generated';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onResent }: { email: string; onResent: () => void }) {
  const { t } = useTranslation('auth');
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function resendCode() {
    const { error } = await requestCode({ codeRequest: { email } });
    if (error) return showToast({ message: getErrorMessage(error), tone: 'negative' });
    showToast({ message: t('code.resent'), tone: 'positive' });
    restartCountdown();
    onResent();
  }

  return (
    <Button
      variant="ghost"
      label={
        remainingSeconds > 0
          ? t('code.resendCountdown', { seconds: remainingSeconds })
          : t('code.resend')
      }
      disabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={() => void resendCode()}
    />
  );
}
