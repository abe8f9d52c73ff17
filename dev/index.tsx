import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/types';

import { getDevApiUrl } from './apiUrl';
import { FakeBilling } from './FakeBilling';
import { FakePush } from './FakePush';

const fakeBilling = new FakeBilling();
const fakePush = new FakePush(getDevApiUrl());
// In the debugger's console, set `fakeBilling.behavior` to 'cancelled' or 'delayed'.
// `fakePush.openLatestPush()` and `fakePush.openOrder(orderId, organizationId)` simulate a tap.
Object.assign(globalThis, { fakeBilling, fakePush });

const services: Services = {
  ...createServices(getDevApiUrl()),
  createBilling: fakeBilling.createService,
  push: fakePush,
  // With EXPO_NO_METRO_LAZY, Metro serves every screen in the entry bundle.
  shouldPreloadModules: false,
};

registerRootComponent(() => <App services={services} />);
