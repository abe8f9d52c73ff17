import type { TokenStorage } from './types';

const TOKEN_KEY = 'session-token';
const ENDED_TOKENS_KEY = 'ended-session-tokens';

interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export function createTokenStorage(store: KeyValueStore): TokenStorage {
  return {
    getToken: () => store.getItem(TOKEN_KEY),
    setToken: (token) => store.setItem(TOKEN_KEY, token),
    removeToken: () => store.removeItem(TOKEN_KEY),
    getEndedTokens: async () => (await store.getItem(ENDED_TOKENS_KEY))?.split(' ') ?? [],
    setEndedTokens: (tokens) =>
      tokens.length > 0
        ? store.setItem(ENDED_TOKENS_KEY, tokens.join(' '))
        : store.removeItem(ENDED_TOKENS_KEY),
  };
}
