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
  /** The order or product, or null when the notification covers several records. */
  recordId: number | null;
}

function parseId(value: unknown): number | null {
  return /^[1-9]\d*$/.test(String(value)) ? Number(value) : null;
}

/** Null for data that this version of the app does not know. */
export function parsePushData(data: unknown): PushData | null {
  const fields = (data ?? {}) as Record<string, unknown>;
  const event = NOTIFICATION_EVENTS.find((name) => name === fields.event);
  const organizationId = parseId(fields.organization_id);
  if (!event || !organizationId) return null;
  return { event, organizationId, recordId: parseId(fields.record_id) };
}
