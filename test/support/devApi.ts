import axios from 'axios';

import type { Role, Tier } from '@/lib/api/generated';

interface AccountOptions {
  tier?: Tier;
  role?: Role;
  scenario?: 'none' | 'small' | 'extreme' | 'revoked';
  /** The products and orders of a custom fake Amazon seller, as POST /dev/accounts takes them. */
  seller?: object;
}

export interface TestAccount {
  email: string;
  token: string;
  user_id: string;
  organization_id: number;
  store_id: number | null;
  product_ids: Record<string, number>;
}

export function getApiUrl(): string {
  const apiUrl = process.env.TALLYPORT_TEST_API_URL;
  if (!apiUrl) throw new Error('TALLYPORT_TEST_API_URL is not set; global setup has not run');
  return apiUrl;
}

/** Calls the dev server directly, to arrange or verify server state. */
export async function callApi<Response = unknown>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  { token, body }: { token?: string; body?: unknown } = {},
): Promise<Response> {
  const { status, data } = await axios.request<Response>({
    method,
    url: getApiUrl() + path,
    data: body,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });
  if (status >= 400)
    throw new Error(`${method} ${path} returned ${status}: ${JSON.stringify(data)}`);
  return data;
}

/** Creates an account of its own for one test. By default: an all-inclusive owner with no store. */
export function createAccount(options: AccountOptions = {}): Promise<TestAccount> {
  return callApi('POST', '/dev/accounts', { body: options });
}

export function createSession(email: string): Promise<{ token: string }> {
  return callApi('POST', '/dev/sessions', { body: { email } });
}
