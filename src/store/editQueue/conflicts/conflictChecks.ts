import { listingChecks } from './listingChecks';
import { listItemChecks } from './listItemChecks';
import { productChecks } from './productChecks';
import { purchasePlanChecks } from './purchasePlanChecks';
import type { ConflictCheck, ConflictChecks } from './types';

/** The queueable mutations that overwrite a value. A creation cannot conflict. */
const checks: ConflictChecks = {
  ...productChecks,
  ...listingChecks,
  ...listItemChecks,
  ...purchasePlanChecks,
};

export function findConflictCheck(endpointName: string): ConflictCheck<unknown> | undefined {
  return (checks as Record<string, ConflictCheck<unknown>>)[endpointName];
}
