import { startTestServer } from '../../scripts/dev-server';

// Playwright calls the function that global setup resolves to as its teardown.
export default function startServer() {
  return startTestServer();
}
