import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Stack } from '@/components/common/Stack';
import type { Transfer } from '@/hooks/useReportUploads';
import { getErrorCode } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';

interface Props {
  transfer: Transfer;
  onRemove: () => void;
  onRetry: () => void;
}

export function TransferRow({ transfer: { file, sentFraction, error }, onRemove, onRetry }: Props) {
  const { t } = useTranslation(['imports', 'common']);
  const stage = t(sentFraction === undefined ? 'waiting' : 'sending');
  const canRetry = getErrorCode(error) !== 'file_too_large';

  return (
    <Stack gap="sm">
      <SettingsRow
        icon={error ? 'alert-outline' : 'cloud-upload-outline'}
        tone={error ? 'negative' : 'info'}
        title={file.name}
        subtitle={error ? t('notImported') : stage}
        control={
          <IconButton
            icon="close"
            label={t(error ? 'dismiss' : 'cancel', { name: file.name })}
            onPress={onRemove}
          />
        }
      />
      {error ? (
        <Banner
          tone="negative"
          message={getErrorMessage(error)}
          action={canRetry ? { label: t('common:actions.retry'), onPress: onRetry } : undefined}
        />
      ) : (
        <ProgressBar tone="info" fraction={sentFraction ?? 0} label={stage} />
      )}
    </Stack>
  );
}
