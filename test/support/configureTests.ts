import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { Agent } from 'node:http';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import type * as HttpTransportModule from '@/lib/api/httpTransport';

import type * as DevApiModule from './devApi';
import type * as WaitModule from './waitForResult';

// The server closes an idle connection while Jest compiles a module, and reusing it then fails.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

// Compiling a screen on a loaded machine can block the event loop past the app's request timeout.
jest.mock('@/lib/api/httpTransport', () => {
  const actual = jest.requireActual<typeof HttpTransportModule>('@/lib/api/httpTransport');
  return {
    ...actual,
    createHttpTransport: (apiUrl: string, timeoutMs = 120_000) =>
      actual.createHttpTransport(apiUrl, timeoutMs),
  };
});

// The browser tests share devApi, so it cannot import Testing Library itself.
jest.mock('./devApi', () => {
  const actual = jest.requireActual<typeof DevApiModule>('./devApi');
  const { waitForResult } = jest.requireActual<typeof WaitModule>('./waitForResult');
  return {
    ...actual,
    callApi: (...args) => waitForResult(() => actual.callApi(...args)),
    createAccount: (options) => waitForResult(() => actual.createAccount(options)),
  } satisfies typeof DevApiModule;
});

// Screens wait for Jest's compilation and for a real server.
configure({ asyncUtilTimeout: 120_000 });

// The bottom sheet package triggers a development warning from Reanimated on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(() => AsyncStorage.clear());
