import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getApiUrl } from '@/services/apiUrl';
import { createServices } from '@/services/createServices';
import { registerServiceWorker } from '@/services/serviceWorker';

const services = createServices(getApiUrl());

registerServiceWorker();
registerRootComponent(() => createElement(App, { services }));
