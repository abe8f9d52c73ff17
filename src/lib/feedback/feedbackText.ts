import type { FeedbackCampaignDetail, ReviewRequest } from '@/lib/api/generated';
import { i18n } from '@/locales';

export function describeCampaign({ method, delay_days: count }: FeedbackCampaignDetail): string {
  return i18n.t('feedback:campaign.summary', {
    method: i18n.t(`feedback:methods.${method}`),
    count,
  });
}

/** Says which message went out, or why none did. */
export function describeRequest({ status, reason, method }: ReviewRequest): string {
  if (reason) {
    const text = i18n.t(`feedback:sends.reasons.${reason}`);
    return status === 'queued' ? i18n.t('feedback:sends.willRetry', { reason: text }) : text;
  }
  return status === 'sent' && method
    ? i18n.t(`feedback:sends.sentBy.${method}`)
    : i18n.t('feedback:sends.next');
}
