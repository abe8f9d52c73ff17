import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getApiUrl } from '@/services/apiUrl';
import { createServices } from '@/services/createServices';

const services = createServices(getApiUrl());

registerRootComponent(() => createElement(App, { services }));
