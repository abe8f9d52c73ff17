import { useState } from 'react';

import { sendRequest } from '@/lib/api/baseApi';
import type { ApiRequest } from '@/lib/api/transport';
import type { BillingService } from '@/services/billing/types';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/rootReducer';

function requestData<Response>(request: ApiRequest): AppThunk<Promise<Response>> {
  return async (dispatch, getState, extra) => {
    const { data, error } = await sendRequest(request, { dispatch, getState, extra });
    if (error) throw error;
    return data as Response;
  };
}

/** The entry point's BillingService, bound to the current session. */
export function useBilling(): BillingService {
  const { createBilling } = useServices();
  const dispatch = useAppDispatch();
  const [billing] = useState(() =>
    createBilling(<Response>(request: ApiRequest) => dispatch(requestData<Response>(request))),
  );
  return billing;
}
