import type { FeedbackStatus } from '@/lib/api/generated';
import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type FeedbackParamList = {
  Feedback: undefined;
  FeedbackCampaign: { campaignId: string; status?: FeedbackStatus };
  FeedbackEditor: { campaignId?: string } | undefined;
};

const requires = { tier: 'all_inclusive', store: 'amazon' } as const;

export const feedbackRoutes: RouteDefinitions<FeedbackParamList> = {
  Feedback: {
    path: 'feedback',
    getTitle: () => i18n.t('feedback:title'),
    load: () => import('@/screens/feedback/FeedbackScreen'),
    requires,
    icon: 'chatbubbles',
    menu: { group: 'growth', index: 2 },
  },
  FeedbackCampaign: {
    path: 'feedback/campaigns/:campaignId',
    getTitle: () => i18n.t('feedback:campaign.title'),
    load: () => import('@/screens/feedback/FeedbackCampaignScreen'),
    requires,
  },
  FeedbackEditor: {
    path: 'feedback/editor',
    getTitle: () => i18n.t('feedback:campaign.edit'),
    load: () => import('@/screens/feedback/FeedbackEditorScreen'),
    requires,
  },
};
