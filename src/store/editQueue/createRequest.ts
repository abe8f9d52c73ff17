import { api } from '@/lib/api/generated';
import type { ApiRequest } from '@/lib/api/transport';

/** Returns the request that the generated endpoint `endpointName` sends for `endpointArguments`. */
export function createRequest(endpointName: string, endpointArguments: unknown): ApiRequest {
  let request: ApiRequest | undefined;
  // enhanceEndpoints is the only public access to an endpoint's definition.
  api.enhanceEndpoints({
    endpoints: {
      [endpointName]: (endpoint: { query?: (endpointArguments: unknown) => ApiRequest }) => {
        request = endpoint.query?.(endpointArguments);
      },
    },
  });
  if (!request) throw new Error(`endpointName "${endpointName}" has no query function`);
  return { ...request, editArguments: undefined };
}
