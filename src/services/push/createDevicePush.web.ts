import type { PushService } from './types';

/** A browser has no APNs or FCM device token. */
export function createDevicePush(): PushService {
  return {
    getPermission: async () => 'unsupported',
    requestPermission: async () => 'unsupported',
    getToken: async () => null,
    onOpen: () => () => {},
  };
}
