import type { DeviceRegistration } from '@/lib/api/generated';

/** `undetermined`: the system prompt can still be shown. `unsupported`: a browser. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt, if the system still allows it. */
  requestPermission(): Promise<PushPermission>;
  /** The device's own APNs or FCM token, or null when the device cannot obtain one now. */
  getToken(): Promise<DeviceRegistration | null>;
  /**
   * Calls `handler` with the data of each tapped notification, including one that launched the
   * app. Returns the function that unsubscribes.
   */
  onOpen(handler: (data: unknown) => void): () => void;
}
