import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { Screen } from '@/components/common/Screen';
import { showToast } from '@/components/common/toast';
import { UnsavedChangesGuard } from '@/components/common/UnsavedChangesGuard';
import { CampaignLoader } from '@/components/feedback/CampaignLoader';
import { MethodFields } from '@/components/feedback/MethodFields';
import { ScheduleFields } from '@/components/feedback/ScheduleFields';
import { TemplateFields } from '@/components/feedback/TemplateFields';
import { TemplatePreview } from '@/components/feedback/TemplatePreview';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { useCanEdit } from '@/hooks/useAccess';
import { useZodForm } from '@/hooks/useZodForm';
import {
  type FeedbackCampaignDetail,
  type FeedbackCampaignList,
  useCreateFeedbackCampaignMutation,
  useUpdateFeedbackCampaignMutation,
} from '@/lib/api/generated';
import { campaignSchema, getCampaignFields } from '@/lib/feedback/campaignForm';
import { pickDirtyValues } from '@/lib/forms/dirtyValues';
import { goBack } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function FeedbackEditorScreen() {
  const campaignId = useRouteParams('FeedbackEditor')?.campaignId;
  return (
    <CampaignLoader campaignId={campaignId}>
      {(list, campaign) => <CampaignEditor key={campaignId} list={list} campaign={campaign} />}
    </CampaignLoader>
  );
}

type Props = { list: FeedbackCampaignList; campaign?: FeedbackCampaignDetail };

function CampaignEditor({ list, campaign }: Props) {
  const { t } = useTranslation('feedback');
  const canEdit = useCanEdit();
  const [newId] = useState(randomUUID);
  const [createCampaign, creation] = useCreateFeedbackCampaignMutation();
  const [updateCampaign, update] = useUpdateFeedbackCampaignMutation();
  const { error, isLoading, isSuccess } = campaign ? update : creation;
  const form = useZodForm(campaignSchema, getCampaignFields(campaign));
  const { dirtyFields, isDirty, isSubmitted, errors } = form.formState;

  // Runs after the render that disables UnsavedChangesGuard.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  const submitForm = form.handleSubmit(async (values) => {
    const result = await (campaign
      ? updateCampaign({
          campaignId: campaign.id,
          feedbackCampaignUpdate: pickDirtyValues(values, dirtyFields),
        })
      : createCampaign({ feedbackCampaignCreation: { id: newId, ...values } }));
    if (result.error) return;
    showToast({ message: t(campaign ? 'editor.saved' : 'editor.created'), tone: 'positive' });
  });

  return (
    <Screen
      title={t(campaign ? 'campaign.settings' : 'list.add')}
      subtitle={campaign?.name}
      footer={
        <>
          {isSubmitted && Object.keys(errors).length > 0 && (
            <Banner tone="negative" message={t('editor.invalid')} />
          )}
          <ErrorBanner error={error} />
          <Button
            label={t('editor.save')}
            disabled={!canEdit}
            isLoading={isLoading}
            onPress={submitForm}
          />
        </>
      }
    >
      <ReadOnlyNotice />
      <Columns>
        <ScheduleFields control={form.control} />
        <MethodFields form={form} senderAddress={list.sender_address} />
      </Columns>
      <Columns>
        <TemplateFields form={form} />
        <TemplatePreview form={form} list={list} />
      </Columns>
      <UnsavedChangesGuard isDirty={isDirty && !isSuccess} />
    </Screen>
  );
}
