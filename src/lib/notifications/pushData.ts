import type { NotificationSettings } from '@/lib/api/generated';

export type NotificationEvent = keyof NotificationSettings;

export const NOTIFICATION_EVENTS = [
  'new_order',
  'stock_risk',
  'repricer_error',
  'feedback_failure',
] as const satisfies NotificationEvent[];

export interface PushData {
  event: NotificationEvent;
  organizationId: number;
  /** The order, product or campaign, or null when the notification covers several records. */
  recordId: string | null;
}

/** Null for data that this version of the app does not know. */
export function parsePushData(data: unknown): PushData | null {
  const fields = (data ?? {}) as Record<string, unknown>;
  const event = NOTIFICATION_EVENTS.find((name) => name === fields.event);
  const organizationId = Number(fields.organization_id);
  if (!event || !organizationId) return null;
  return {
    event,
    organizationId,
    recordId: typeof fields.record_id === 'string' ? fields.record_id : null,
  };
}
