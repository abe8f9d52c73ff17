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
import type { ConflictCheck, ConflictChecks, EditedField, EndpointCall } from './types';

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

/** The checks of a record that the unpaginated `query` lists, and whose id is the argument `idKey`. */
function createItemChecks<IdKey extends string, BodyKey extends string>(
  query: EndpointCall,
  idKey: IdKey,
  bodyKey: BodyKey,
  listFields: ListFields,
) {
  const update: ConflictCheck<Record<IdKey, string> & Record<BodyKey, object>> = {
    listQueries: () => [query],
    listFields: (editArguments, context) =>
      listFields(editArguments[idKey], editArguments[bodyKey], context),
    omitFields: (editArguments, keys) => {
      const names = keys
        .map(getFieldName)
        .flatMap((name) => (name === 'rule' ? RULE_FIELD_NAMES : name));
      return omitFromBody(editArguments, bodyKey, names);
    },
  };
  const deletion: ConflictCheck<Record<IdKey, string>> = {
    listQueries: () => [query],
    listFields: (editArguments, context) => listFields(editArguments[idKey], DELETION, context),
    omitFields: () => null,
  };
  return { update, deletion };
}

const supplierChecks = createItemChecks(
  ['listSuppliers', undefined],
  'supplierId',
  'supplierUpdate',
  listSupplierFields,
);
const expenseChecks = createItemChecks(
  ['listExpenses', undefined],
  'expenseId',
  'expenseUpdate',
  listExpenseFields,
);
const campaignChecks = createItemChecks(
  ['listFeedbackCampaigns', undefined],
  'campaignId',
  'feedbackCampaignUpdate',
  listCampaignFields,
);
const strategyChecks = createItemChecks(
  ['listStrategies', undefined],
  'strategyId',
  'strategyUpdate',
  listStrategyFields,
);

export const listItemChecks: ConflictChecks = {
  updateSupplier: supplierChecks.update,
  deleteSupplier: supplierChecks.deletion,
  updateExpense: expenseChecks.update,
  deleteExpense: expenseChecks.deletion,
  updateFeedbackCampaign: campaignChecks.update,
  deleteFeedbackCampaign: campaignChecks.deletion,
  updateStrategy: strategyChecks.update,
  deleteStrategy: strategyChecks.deletion,
};
