import { api } from '@/lib/api/generated';
import type { ApiRequest } from '@/lib/api/transport';

import { expenseEdits } from './definitions/expenses';
import { feedbackEdits } from './definitions/feedback';
import { notificationEdits } from './definitions/notifications';
import { productEdits } from './definitions/products';
import { purchasePlanEdits } from './definitions/purchasePlans';
import { repricerEdits } from './definitions/repricer';
import { scoutEdits } from './definitions/scout';
import { supplierEdits } from './definitions/suppliers';
import type { EditDefinition, EditDefinitions } from './types';

/** The mutations that work offline. Each must be harmless when the server receives it twice. */
const definitions: EditDefinitions = {
  ...productEdits,
  ...supplierEdits,
  ...expenseEdits,
  ...purchasePlanEdits,
  ...repricerEdits,
  ...feedbackEdits,
  ...scoutEdits,
  ...notificationEdits,
};

export function findEditDefinition(endpointName: string): EditDefinition<unknown> | undefined {
  return (definitions as Record<string, EditDefinition<unknown>>)[endpointName];
}

/** A base query sees only the request, so each queueable request carries its hook's arguments. */
function attachEditArguments(endpoint: { query?: (editArguments: never) => ApiRequest }): void {
  const createRequest = endpoint.query;
  if (!createRequest) return;
  endpoint.query = (editArguments) => ({ ...createRequest(editArguments), editArguments });
}

api.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.keys(definitions).map((name) => [name, attachEditArguments]),
  ),
});
