import axios from 'axios';
import { Platform } from 'react-native';

import type { DeviceRegistration } from '@/lib/api/generated';
import type { PushPermission, PushService } from '@/services/push/types';

export interface DeliveredPush {
  title: string;
  body: string;
  data: unknown;
}

/** Stands in for the device's notifications. The dev server's fake APNs and FCM accept its token. */
export class FakePush implements PushService {
  permission: PushPermission = 'granted';
  /** What the user chooses in the system prompt. */
  promptResult: PushPermission = 'granted';
  private readonly token = `fake-${Math.random().toString(36).slice(2)}`;
  private handler?: (data: unknown) => void;
  private launchData?: unknown;

  constructor(
    private readonly apiUrl: string,
    private readonly logMessage: (message: string) => void = console.info,
  ) {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async getToken(): Promise<DeviceRegistration> {
    this.logMessage(`FakePush token: ${this.token}`);
    return { platform: Platform.OS === 'android' ? 'android' : 'ios', token: this.token };
  }

  onOpen(handler: (data: unknown) => void): () => void {
    this.handler = handler;
    if (this.launchData) handler(this.launchData);
    this.launchData = undefined;
    return () => {
      this.handler = undefined;
    };
  }

  /** Simulates a tap. Before the app has subscribed, it is the tap that launches the app. */
  openNotification(data: unknown): void {
    if (this.handler) this.handler(data);
    else this.launchData = data;
  }

  openOrder(orderId: number, organizationId: number): void {
    this.openNotification({
      event: 'new_order',
      organization_id: organizationId,
      record_id: String(orderId),
    });
  }

  /** The pushes that the dev server has sent to this token, oldest first. */
  async fetchDeliveredPushes(): Promise<DeliveredPush[]> {
    return (await axios.get(`${this.apiUrl}/dev/pushes/${this.token}`)).data;
  }

  async openLatestPush(): Promise<void> {
    this.openNotification((await this.fetchDeliveredPushes()).at(-1)?.data);
  }
}
