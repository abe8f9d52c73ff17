import type {
  PlanDetail,
  PlanLineUpdate,
  PlanUpdate,
  PurchasePlanStatus,
} from '@/lib/api/generated';
import { addDays } from '@/lib/dates/calendar';
import { roundUpToCases } from '@/lib/purchasePlans/format';
import { i18n } from '@/locales';

import { findName } from '../definitions/listPatches';
import { findLine, type LineKey } from '../definitions/purchasePlans';
import type { EditContext } from '../types';
import {
  addSkuToLabels,
  createMoneyFormat,
  DELETION,
  formatCountValue,
  formatDateValue,
  getFieldName,
  getRecordKey,
  listRecordFields,
  omitFromBody,
} from './fields';
import { listCostFields } from './productChecks';
import type { ConflictChecks, EndpointCall } from './types';

function listQueries({ planId }: { planId: string }): EndpointCall[] {
  return [
    ['getPurchasePlan', { planId }],
    ['listSuppliers', undefined],
  ];
}

function findPlan(context: EditContext, planId: string) {
  return context.listResponses('getPurchasePlan').find(({ id }) => id === planId);
}

/** The server replaces a cleared arrival date with the promised one. */
function addPromisedDate(update: PlanUpdate, plan: PlanDetail | undefined): PlanUpdate {
  const { ordered_on: orderDate, promised_days: dayCount = null } = plan ?? {};
  if (update.expected_arrival_date !== null || !orderDate || dayCount === null) return update;
  return { ...update, expected_arrival_date: addDays(orderDate, dayCount) };
}

function listPlanFields(
  planId: string,
  update: PlanUpdate | typeof DELETION,
  context: EditContext,
) {
  const plan = findPlan(context, planId);
  return listRecordFields(`plan:${planId}`, plan, update && addPromisedDate(update, plan), {
    status: ['status', (status) => i18n.t(`purchasePlans:status.${status as PurchasePlanStatus}`)],
    supplier_id: ['supplier', (id) => findName(context, 'listSuppliers', id)],
    expected_arrival_date: ['arrivalDate', formatDateValue],
    unit_count: ['unitCount', formatCountValue],
  });
}

function listLineFields(
  lineKey: LineKey,
  update: PlanLineUpdate | typeof DELETION,
  context: EditContext,
) {
  const { planId, productId, pool } = lineKey;
  const plan = findPlan(context, planId);
  const line = plan && findLine(plan, lineKey);
  const { case_size: caseSize = null } = { ...line, ...update };
  const changes = update?.quantity
    ? { ...update, quantity: roundUpToCases(update.quantity, caseSize) }
    : update;
  const fields = [
    ...listRecordFields(`line:${planId}:${productId}:${pool}`, line, changes, {
      quantity: ['quantity', formatCountValue],
    }),
    // The lines of one product share their cost, and the case size belongs to the product.
    ...listRecordFields(`line:${planId}:${productId}`, line, changes, {
      unit_cost: ['unitCost', createMoneyFormat(plan?.currency)],
    }),
    ...listRecordFields(`product:${productId}`, line, changes ?? {}, {
      case_size: ['caseSize', formatCountValue],
    }),
  ];
  return addSkuToLabels(fields, line?.sku);
}

export const purchasePlanChecks: ConflictChecks = {
  updatePurchasePlan: {
    listQueries,
    listFields: ({ planId, planUpdate }, context) => listPlanFields(planId, planUpdate, context),
    omitFields: (editArguments, keys) =>
      omitFromBody(editArguments, 'planUpdate', keys.map(getFieldName)),
  },
  deletePurchasePlan: {
    listQueries,
    listFields: ({ planId }, context) => listPlanFields(planId, DELETION, context),
    omitFields: () => null,
  },
  updatePlanLine: {
    listQueries,
    listFields: ({ planLineUpdate, ...lineKey }, context) =>
      listLineFields(lineKey, planLineUpdate, context),
    omitFields: (editArguments, keys) =>
      omitFromBody(editArguments, 'planLineUpdate', keys.map(getFieldName)),
  },
  deletePlanLine: {
    listQueries,
    listFields: (lineKey, context) => listLineFields(lineKey, DELETION, context),
    omitFields: () => null,
  },
  receivePurchasePlan: {
    listQueries: ({ planId, planReceipt }) => [
      ['getPurchasePlan', { planId }],
      ...planReceipt.cost_product_ids.map((productId): EndpointCall => [
        'getProduct',
        { productId },
      ]),
    ],
    listFields: ({ planId, planReceipt }, context) => {
      const plan = findPlan(context, planId);
      // The server ignores a repeated receipt.
      if (!plan || plan.status === 'received') return [];
      return planReceipt.cost_product_ids.flatMap((productId) => {
        const line = plan.lines.find((candidate) => candidate.product_id === productId);
        if (!line) return [];
        const update = {
          currency: plan.currency,
          unit_cost: line.unit_cost,
          effective_date: planReceipt.received_on,
        };
        const fields = listCostFields(productId, update, line.current_unit_cost, context);
        return addSkuToLabels(fields, line.sku);
      });
    },
    omitFields: ({ planId, planReceipt }, keys) => {
      const recordKeys = new Set(keys.map(getRecordKey));
      const ids = planReceipt.cost_product_ids.filter((id) => !recordKeys.has(`cost:${id}`));
      return { planId, planReceipt: { ...planReceipt, cost_product_ids: ids } };
    },
  },
};
