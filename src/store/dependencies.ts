import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { ApiRequest, ApiResult, Transport } from '@/lib/api/transport';
import type { TokenStorage } from '@/services/types';

export type RequestHandler = (request: ApiRequest, environment: BaseQueryApi) => Promise<ApiResult>;

/** What a store's thunks, listeners and base query receive as `extra`. */
export interface StoreDependencies {
  transport: Transport;
  tokenStorage: TokenStorage;
  /** Answers the endpoints' requests. Without it, they go directly to `transport`. */
  handleRequest?: RequestHandler;
}
