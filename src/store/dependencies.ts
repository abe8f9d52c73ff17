import type { Transport } from '@/lib/api/transport';
import type { TokenStorage } from '@/services/types';

/** What a store's thunks, listeners and base query receive as `extra`. */
export interface StoreDependencies {
  transport: Transport;
  tokenStorage: TokenStorage;
}
