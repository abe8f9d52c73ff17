import { i18n } from '@/locales';

import type { EditDefinitions } from '../types';
import { addItem, findName, removeItem, updateItem } from './listPatches';

/** Switching a campaign on or off is absent on purpose: it must never take effect late. */
export const feedbackEdits: EditDefinitions = {
  createFeedbackCampaign: {
    describe: ({ feedbackCampaignCreation: { name } }) =>
      i18n.t('offline:edits.createCampaign', { name }),
    listRecordKeys: ({ feedbackCampaignCreation: { id } }) => [`campaign:${id}`],
    patches: {
      listFeedbackCampaigns: (list, { feedbackCampaignCreation }) =>
        addItem(list, {
          skips_refunded: true,
          method: 'amazon_request',
          is_sender_approved: false,
          is_active: false,
          counts: { queued: 0, sent: 0, skipped: 0, failed: 0 },
          ...feedbackCampaignCreation,
        }),
    },
  },
  updateFeedbackCampaign: {
    describe: ({ campaignId }, context) =>
      i18n.t('offline:edits.updateCampaign', {
        name: findName(context, 'listFeedbackCampaigns', campaignId),
      }),
    listRecordKeys: ({ campaignId }) => [`campaign:${campaignId}`],
    patches: {
      listFeedbackCampaigns: (list, { campaignId, feedbackCampaignUpdate }) =>
        updateItem(list, campaignId, feedbackCampaignUpdate),
    },
  },
  deleteFeedbackCampaign: {
    describe: ({ campaignId }, context) =>
      i18n.t('offline:edits.deleteCampaign', {
        name: findName(context, 'listFeedbackCampaigns', campaignId),
      }),
    listRecordKeys: ({ campaignId }) => [`campaign:${campaignId}`],
    patches: { listFeedbackCampaigns: (list, { campaignId }) => removeItem(list, campaignId) },
  },
};
