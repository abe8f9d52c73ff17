import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { Stack } from '@/components/common/Stack';
import type { ReviewRequest } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { describeRequest } from '@/lib/feedback/feedbackText';

export function ReviewRequestRow({ request }: { request: ReviewRequest }) {
  const { t } = useTranslation('feedback');
  const { status, reason, date } = request;
  return (
    <Stack gap="xs">
      <KeyValueRow
        label={t('order.label')}
        value={t(`order.${status}`, { date: formatDate(date) })}
        tone={status === 'failed' ? 'negative' : undefined}
      />
      {(status !== 'queued' || reason) && (
        <AppText variant="caption" color="secondary">
          {describeRequest(request)}
        </AppText>
      )}
    </Stack>
  );
}
