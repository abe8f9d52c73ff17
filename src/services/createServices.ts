import { Platform } from 'react-native';

import { createServerBilling } from './billing/createServerBilling';
import { fileService } from './fileService';
import { createLiveUpdates } from './live/createLiveUpdates';
import { createDevicePush } from './push/createDevicePush';
import { tokenStorage } from './tokenStorage';
import type { Services } from './types';

/** The production adapters for the server at `apiUrl`. */
export function createServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage,
    files: fileService,
    createBilling: createServerBilling,
    push: createDevicePush(),
    liveUpdates: createLiveUpdates(apiUrl),
    shouldPreloadModules: Platform.OS === 'web',
  };
}
