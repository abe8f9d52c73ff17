import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type AdsParamList = {
  /** The return link of an authorization carries `code` after an approval, else `error`. */
  Ads: { currency?: string; code?: string; error?: string } | undefined;
  AdCampaign: { campaignId: string; currency?: string };
  AdKeyword: { campaignId: string; keywordId: string; currency?: string };
  WastedAdSpend: { currency?: string; preset?: '30d' } | undefined;
};

const requires = { tier: 'all_inclusive', store: 'amazon' } as const;

export const adsRoutes: RouteDefinitions<AdsParamList> = {
  Ads: {
    path: 'ads',
    getTitle: () => i18n.t('ads:title'),
    load: () => import('@/screens/ads/AdsScreen'),
    requires,
    icon: 'megaphone',
    menu: { group: 'growth', index: 1 },
  },
  AdCampaign: {
    path: 'ads/campaigns/:campaignId',
    getTitle: () => i18n.t('ads:levels.campaign.column'),
    load: () => import('@/screens/ads/AdCampaignScreen'),
    requires,
  },
  AdKeyword: {
    path: 'ads/campaigns/:campaignId/keywords/:keywordId',
    getTitle: () => i18n.t('ads:levels.keyword.column'),
    load: () => import('@/screens/ads/AdKeywordScreen'),
    requires,
  },
  WastedAdSpend: {
    path: 'ads/no-sales',
    getTitle: () => i18n.t('ads:wasted.title'),
    load: () => import('@/screens/ads/WastedAdSpendScreen'),
    requires,
  },
};
