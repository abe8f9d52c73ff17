import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { Row } from '@/components/common/Row';
import { showUndoToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useCanEdit } from '@/hooks/useAccess';
import { useIsUploadOnly } from '@/hooks/useIsUploadOnly';
import {
  type AttentionItem,
  useRestoreAttentionItemMutation,
  useSnoozeAttentionItemMutation,
} from '@/lib/api/generated';
import { describeAttentionItem } from '@/lib/attention/describeAttentionItem';
import { formatMoney } from '@/lib/money/format';

const SNOOZE_DAY_COUNTS = [1, 7, 30];

type Props = { item: AttentionItem; onClose: () => void };

export function AttentionSheet({ item, onClose }: Props) {
  const { t } = useTranslation('analytics', { keyPrefix: 'attention' });
  const canEdit = useCanEdit();
  const isUploadOnly = useIsUploadOnly(item.currency);
  const [snoozeItem, snooze] = useSnoozeAttentionItemMutation();
  const [restoreItem, restoration] = useRestoreAttentionItemMutation();
  const { title, subtitle, description, rows, isEstimate, actionLabel, openFix } =
    describeAttentionItem(item, { isUploadOnly });
  const itemKey = item.key;
  const isDisabled = !canEdit || snooze.isLoading || restoration.isLoading;

  const submitSnooze = async (dayCount: number) => {
    if ((await snoozeItem({ itemKey, snoozeRequest: { day_count: dayCount } })).error) return;
    onClose();
    showUndoToast(t('snoozeDone', { count: dayCount }), () => void restoreItem({ itemKey }));
  };

  const submitRestoration = async () => {
    if (!(await restoreItem({ itemKey })).error) onClose();
  };

  const handleFixPress = () => {
    onClose();
    openFix();
  };

  return (
    <ExplanationSheet
      isOpen
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      description={description}
      rows={[
        ...rows,
        {
          label: t('atStake'),
          value: formatMoney(item.amount, item.currency, { isEstimate }),
          isTotal: true,
        },
      ]}
      footer={<Button label={actionLabel} onPress={handleFixPress} />}
    >
      {item.snoozed_until ? (
        <Button
          variant="secondary"
          label={t('restore')}
          disabled={isDisabled}
          onPress={submitRestoration}
        />
      ) : (
        <Row wrap>
          <AppText variant="label" color="secondary">
            {t('snooze')}
          </AppText>
          {SNOOZE_DAY_COUNTS.map((count) => (
            <Chip
              key={count}
              label={t('dayCount', { count })}
              disabled={isDisabled}
              onPress={() => void submitSnooze(count)}
            />
          ))}
        </Row>
      )}
      <ErrorBanner error={snooze.error ?? restoration.error} />
    </ExplanationSheet>
  );
}
