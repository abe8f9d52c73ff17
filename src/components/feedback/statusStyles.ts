import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/colors';
import type { FeedbackMethod, FeedbackStatus } from '@/lib/api/generated';

export const STATUSES: FeedbackStatus[] = ['sent', 'queued', 'skipped', 'failed'];

export const STATUS_STYLES: Record<FeedbackStatus, { icon: IconName; tone: Tone }> = {
  sent: { icon: 'paper-plane-outline', tone: 'positive' },
  queued: { icon: 'time-outline', tone: 'info' },
  skipped: { icon: 'play-skip-forward-outline', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'negative' },
};

export const METHOD_STYLES: Record<FeedbackMethod, { icon: IconName; tone: Tone }> = {
  amazon_request: { icon: 'star-outline', tone: 'accent' },
  custom_email: { icon: 'mail-outline', tone: 'violet' },
};
