import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/types';

import { getDevApiUrl } from './apiUrl';
import { FakeBilling } from './FakeBilling';

const fakeBilling = new FakeBilling();
// In the debugger's console, set `fakeBilling.behavior` to 'cancelled' or 'delayed'.
Object.assign(globalThis, { fakeBilling });

const services: Services = {
  ...createServices(getDevApiUrl()),
  createBilling: fakeBilling.createService,
};

registerRootComponent(() => <App services={services} />);
