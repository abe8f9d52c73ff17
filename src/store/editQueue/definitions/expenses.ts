import { i18n } from '@/locales';

import type { EditDefinitions } from '../types';
import { addItem, findName, removeItem, updateItem } from './listPatches';

export const expenseEdits: EditDefinitions = {
  createExpense: {
    describe: ({ expenseCreation: { name } }) => i18n.t('offline:edits.createExpense', { name }),
    listRecordKeys: ({ expenseCreation: { id } }) => [`expense:${id}`],
    listDerivedFigures: () => ['netProfit'],
    patches: {
      listExpenses: (list, { expenseCreation }, { marketplaces }) => {
        const marketplace = marketplaces.find(({ id }) => id === expenseCreation.marketplace_id);
        if (!marketplace) return;
        addItem(list, { last_date: null, ...expenseCreation, currency: marketplace.currency });
      },
    },
  },
  updateExpense: {
    describe: ({ expenseId }, context) =>
      i18n.t('offline:edits.updateExpense', { name: findName(context, 'listExpenses', expenseId) }),
    listRecordKeys: ({ expenseId }) => [`expense:${expenseId}`],
    listDerivedFigures: () => ['netProfit'],
    patches: {
      listExpenses: (list, { expenseId, expenseUpdate }) =>
        updateItem(list, expenseId, expenseUpdate),
    },
  },
  deleteExpense: {
    describe: ({ expenseId }, context) =>
      i18n.t('offline:edits.deleteExpense', { name: findName(context, 'listExpenses', expenseId) }),
    listRecordKeys: ({ expenseId }) => [`expense:${expenseId}`],
    listDerivedFigures: () => ['netProfit'],
    patches: { listExpenses: (list, { expenseId }) => removeItem(list, expenseId) },
  },
};
