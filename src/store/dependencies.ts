import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { ApiRequest, ApiResult, Transport } from '@/lib/api/transport';
import type { FileService, TokenStorage } from '@/services/types';

export type RequestHandler = (request: ApiRequest, environment: BaseQueryApi) => Promise<ApiResult>;

/** What a store's thunks, listeners and base query receive as `extra`. */
export interface StoreDependencies {
  transport: Transport;
  tokenStorage: TokenStorage;
  /** Absent in a store without an account. */
  files?: FileService;
  /** Answers the endpoints' requests. Without it, they go directly to `transport`. */
  handleRequest?: RequestHandler;
}
