import type { StrategyUpdate } from '@/lib/api/generated';
import { describeRule } from '@/lib/repricer/text';

import type { EditContext } from '../types';
import {
  createMoneyFormat,
  DELETION,
  formatCountValue,
  formatDateValue,
  getFieldName,
  listRecordFields,
  omitFromBody,
} from './fields';
import type { ConflictChecks, EditedField } from './types';

type ListFields<Changes = object> = (
  id: string,
  changes: Changes | typeof DELETION,
  context: EditContext,
) => EditedField[];

function findItem<Item extends { id: string }>(lists: { items: Item[] }[], id: string) {
  return lists.flatMap(({ items }) => items).find((item) => item.id === id);
}

const listSupplierFields: ListFields = (id, changes, context) =>
  listRecordFields(
    `supplier:${id}`,
    findItem(context.listResponses('listSuppliers'), id),
    changes,
    {
      name: ['name'],
      default_production_days: ['productionDays', formatCountValue],
      default_lead_days: ['leadDays', formatCountValue],
    },
  );

const listExpenseFields: ListFields = (id, changes, context) => {
  const expense = findItem(context.listResponses('listExpenses'), id);
  return listRecordFields(`expense:${id}`, expense, changes, {
    name: ['name'],
    amount: ['amount', createMoneyFormat(expense?.currency)],
    first_date: ['firstDate', formatDateValue],
    last_date: ['lastDate', formatDateValue],
  });
};

const listCampaignFields: ListFields = (id, changes, context) => {
  const campaign = findItem(context.listResponses('listFeedbackCampaigns'), id);
  return listRecordFields(`campaign:${id}`, campaign, changes, {
    name: ['name'],
    subject: ['subject'],
    body: ['body'],
    delay_days: ['delayDays', formatCountValue],
  });
};

/** These depend on each other and are sent together, so they count as the one field `rule`. */
const RULE_FIELD_NAMES = ['type', 'beat_by', 'currency'];

function addRule({ name, type, beat_by, currency }: StrategyUpdate) {
  const rule = type === 'beat_lowest' ? { type, beat_by, currency } : { type };
  return { name, rule: type ? JSON.stringify(rule) : undefined };
}

const listStrategyFields: ListFields<StrategyUpdate> = (id, changes, context) => {
  const strategy = findItem(context.listResponses('listStrategies'), id);
  return listRecordFields(
    `strategy:${id}`,
    strategy && addRule(strategy),
    changes && addRule(changes),
    { name: ['name'], rule: ['rule', (rule) => describeRule(JSON.parse(String(rule)))] },
  );
};

/** The checks of the records that one unpaginated list returns in full. */
export const listItemChecks: ConflictChecks = {
  updateSupplier: {
    listQueries: () => [['listSuppliers', undefined]],
    listFields: ({ supplierId, supplierUpdate }, context) =>
      listSupplierFields(supplierId, supplierUpdate, context),
    omitField: (editArguments, key) =>
      omitFromBody(editArguments, 'supplierUpdate', [getFieldName(key)]),
  },
  deleteSupplier: {
    listQueries: () => [['listSuppliers', undefined]],
    listFields: ({ supplierId }, context) => listSupplierFields(supplierId, DELETION, context),
    omitField: () => null,
  },
  updateExpense: {
    listQueries: () => [['listExpenses', undefined]],
    listFields: ({ expenseId, expenseUpdate }, context) =>
      listExpenseFields(expenseId, expenseUpdate, context),
    omitField: (editArguments, key) =>
      omitFromBody(editArguments, 'expenseUpdate', [getFieldName(key)]),
  },
  deleteExpense: {
    listQueries: () => [['listExpenses', undefined]],
    listFields: ({ expenseId }, context) => listExpenseFields(expenseId, DELETION, context),
    omitField: () => null,
  },
  updateFeedbackCampaign: {
    listQueries: () => [['listFeedbackCampaigns', undefined]],
    listFields: ({ campaignId, feedbackCampaignUpdate }, context) =>
      listCampaignFields(campaignId, feedbackCampaignUpdate, context),
    omitField: (editArguments, key) =>
      omitFromBody(editArguments, 'feedbackCampaignUpdate', [getFieldName(key)]),
  },
  deleteFeedbackCampaign: {
    listQueries: () => [['listFeedbackCampaigns', undefined]],
    listFields: ({ campaignId }, context) => listCampaignFields(campaignId, DELETION, context),
    omitField: () => null,
  },
  updateStrategy: {
    listQueries: () => [['listStrategies', undefined]],
    listFields: ({ strategyId, strategyUpdate }, context) =>
      listStrategyFields(strategyId, strategyUpdate, context),
    omitField: (editArguments, key) => {
      const name = getFieldName(key);
      const names = name === 'rule' ? RULE_FIELD_NAMES : [name];
      return omitFromBody(editArguments, 'strategyUpdate', names);
    },
  },
  deleteStrategy: {
    listQueries: () => [['listStrategies', undefined]],
    listFields: ({ strategyId }, context) => listStrategyFields(strategyId, DELETION, context),
    omitField: () => null,
  },
};
