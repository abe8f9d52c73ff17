import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Stack } from '@/components/common/Stack';
import type { ReportImportResponse } from '@/lib/api/generated';
import { formatPercent } from '@/lib/format/numbers';
import { summarizeImport } from '@/lib/imports/importSummary';
import { getTableErrorMessage } from '@/lib/imports/tableErrors';

export function ImportRow({ record }: { record: ReportImportResponse }) {
  const { t } = useTranslation('imports');
  const { status, error, file_name: fileName } = record;

  if (status === 'succeeded') {
    return (
      <SettingsRow
        icon="checkmark"
        tone="positive"
        title={fileName}
        subtitle={summarizeImport(record)}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Stack gap="sm">
        <SettingsRow
          icon="alert-outline"
          tone="negative"
          title={fileName}
          subtitle={error?.code === 'import_failed' ? undefined : t('notImported')}
        />
        {error && <Banner tone="negative" message={getTableErrorMessage(error)} />}
      </Stack>
    );
  }
  const fraction = record.progress_percent / 100;
  return (
    <Stack gap="sm">
      <SettingsRow
        icon="document-text-outline"
        title={fileName}
        subtitle={t(status)}
        value={formatPercent(fraction, 0)}
      />
      <ProgressBar fraction={fraction} label={t(status)} />
    </Stack>
  );
}
