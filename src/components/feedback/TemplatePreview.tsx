import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Stack } from '@/components/common/Stack';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useCanEdit } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { type FeedbackCampaignList, useSendFeedbackTestMailMutation } from '@/lib/api/generated';
import type { CampaignForm } from '@/lib/feedback/campaignForm';
import { renderTemplate } from '@/lib/feedback/template';

type Props = { form: CampaignForm; list: FeedbackCampaignList };

export function TemplatePreview({ form: { control, trigger }, list }: Props) {
  const { t } = useTranslation('feedback');
  const styles = useThemedStyles(createStyles);
  const canEdit = useCanEdit();
  const isOnline = useIsOnline();
  const { email } = useAccount().user;
  const [method, subject, body] = useWatch({ control, name: ['method', 'subject', 'body'] });
  const [sendTestMail, { error, isLoading }] = useSendFeedbackTestMailMutation();

  const submitTestMail = async () => {
    if (!(await trigger(['subject', 'body'], { shouldFocus: true }))) return;
    const result = await sendTestMail({ feedbackTemplate: { subject, body } });
    if (!result.error) showToast({ message: t('preview.testSent', { email }), tone: 'positive' });
  };

  return (
    <Card
      title={t('preview.title')}
      detail={method === 'amazon_request' ? t('preview.unused') : undefined}
    >
      <Stack style={styles.mail}>
        <Stack gap="xs">
          <AppText variant="subheading" weight="semibold">
            {renderTemplate(subject, list.preview_values)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('preview.from', { address: list.sender_address })}
          </AppText>
        </Stack>
        <Divider />
        <AppText>{renderTemplate(body, list.preview_values)}</AppText>
      </Stack>
      <AppText variant="caption" color="secondary">
        {t(list.has_preview_order ? 'preview.realOrder' : 'preview.exampleOrder')}
      </AppText>
      <ErrorBanner error={error} />
      <Button
        variant="secondary"
        icon="paper-plane-outline"
        label={t('preview.sendTest')}
        disabled={!canEdit || !isOnline}
        isLoading={isLoading}
        onPress={() => void submitTestMail()}
      />
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    mail: {
      padding: spacing.lg,
      borderWidth: 1,
      borderRadius: radius.control,
      borderColor: colors.border,
      backgroundColor: colors.page,
    },
  });
