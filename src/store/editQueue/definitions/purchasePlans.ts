import type { PlanDetail, PlanLine, PlanLineCreation } from '@/lib/api/generated';
import { roundUpToCases } from '@/lib/purchasePlans/format';
import { i18n } from '@/locales';

import type { EditContext, EditDefinition, EditDefinitions } from '../types';
import { findName, removeItem, updateItem } from './listPatches';

export type LineKey = { planId: string; productId: number; pool: string };

export function findLine(
  plan: PlanDetail,
  { planId, productId, pool }: LineKey,
): PlanLine | undefined {
  if (plan.id !== planId) return undefined;
  return plan.lines.find((line) => line.product_id === productId && line.pool === pool);
}

function describePlan(context: EditContext, planId: string): string {
  const plans = [
    ...context.listResponses('getPurchasePlan'),
    ...context.listResponses('listPurchasePlans').flatMap(({ items }) => items),
  ];
  const name = plans.find(({ id }) => id === planId)?.supplier_name;
  return name ? i18n.t('offline:edits.supplierPlan', { name }) : i18n.t('offline:edits.aPlan');
}

function describeLine(
  context: EditContext,
  { product_id: id, quantity }: PlanLineCreation,
): string {
  const name =
    context.listResponses('getProduct').find((product) => product.id === id)?.title ??
    context
      .listResponses('listStock')
      .flatMap(({ items }) => items)
      .find((row) => row.product_id === id)?.title ??
    i18n.t('offline:edits.aProduct');
  return i18n.t('offline:edits.addPlanLine', { quantity, name });
}

const planEdit = {
  describe: ({ planId }, context) =>
    i18n.t('offline:edits.updatePlan', { plan: describePlan(context, planId) }),
  listRecordKeys: ({ planId }) => [`plan:${planId}`],
} satisfies Partial<EditDefinition<{ planId: string }>>;

function createPlanPatches<Arguments extends { planId: string }>(
  getChanges: (editArguments: Arguments, context: EditContext) => object,
): EditDefinition<Arguments>['patches'] {
  return {
    getPurchasePlan: (plan, editArguments, context) =>
      updateItem({ items: [plan] }, editArguments.planId, getChanges(editArguments, context)),
    listPurchasePlans: (list, editArguments, context) =>
      updateItem(list, editArguments.planId, getChanges(editArguments, context)),
  };
}

/**
 * New plans and lines have no patches, because the server prices them and picks their draft.
 * `QueuedAdditions` lists them by their record keys instead.
 */
export const purchasePlanEdits: EditDefinitions = {
  createPurchasePlans: {
    describe: ({ planBatchCreation: { plans } }, context) =>
      plans.flatMap(({ lines }) => lines.map((line) => describeLine(context, line))).join(', '),
    listRecordKeys: () => ['plans'],
    patches: {},
  },
  createSuggestedPlans: {
    describe: ({ suggestedPlansCreation: { plans } }, context) => {
      const name = plans.length === 1 && findName(context, 'listSuppliers', plans[0]?.supplier_id);
      return name
        ? i18n.t('offline:edits.createSupplierPlan', { name })
        : i18n.t('offline:edits.createPlans', { count: plans.length });
    },
    listRecordKeys: () => ['plans'],
    patches: {},
  },
  addPlanLine: {
    describe: ({ planLineCreation }, context) => describeLine(context, planLineCreation),
    listRecordKeys: ({ planId }) => [`plan:${planId}`, `plan-lines:${planId}`],
    patches: {},
  },
  updatePurchasePlan: {
    ...planEdit,
    listDerivedFigures: () => ['restock'],
    patches: createPlanPatches(({ planUpdate }, context) => {
      const { supplier_id: id } = planUpdate;
      if (id === undefined) return planUpdate;
      return { ...planUpdate, supplier_name: id && findName(context, 'listSuppliers', id) };
    }),
  },
  receivePurchasePlan: {
    ...planEdit,
    listDerivedFigures: ({ planReceipt }) =>
      planReceipt.cost_product_ids.length > 0 ? ['restock', 'profit', 'netProfit'] : ['restock'],
    patches: createPlanPatches(({ planReceipt }) => ({
      status: 'received',
      received_on: planReceipt.received_on,
      is_overdue: false,
    })),
  },
  deletePurchasePlan: {
    ...planEdit,
    describe: ({ planId }, context) =>
      i18n.t('offline:edits.deletePlan', { plan: describePlan(context, planId) }),
    patches: { listPurchasePlans: (list, { planId }) => removeItem(list, planId) },
  },
  updatePlanLine: {
    ...planEdit,
    patches: {
      getPurchasePlan: (plan, editArguments) => {
        const line = findLine(plan, editArguments);
        if (!line) return;
        const { quantity, case_size: caseSize } = editArguments.planLineUpdate;
        Object.assign(line, editArguments.planLineUpdate);
        if (quantity || caseSize) line.quantity = roundUpToCases(line.quantity, line.case_size);
      },
    },
  },
  deletePlanLine: {
    ...planEdit,
    patches: {
      getPurchasePlan: (plan, editArguments) => {
        const deletedLine = findLine(plan, editArguments);
        plan.lines = plan.lines.filter((line) => line !== deletedLine);
      },
    },
  },
};
