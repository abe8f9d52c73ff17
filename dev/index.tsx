import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/types';

import { getDevApiUrl } from './apiUrl';

const services: Services = { ...createServices(getDevApiUrl()) };

registerRootComponent(() => <App services={services} />);
