import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type ProfitAndLossParamList = {
  ProfitAndLoss: { currency?: string; year?: string } | undefined;
  Expenses: { currency?: string } | undefined;
};

const requires = { tier: 'starter', store: 'any' } as const;

export const profitAndLossRoutes: RouteDefinitions<ProfitAndLossParamList> = {
  ProfitAndLoss: {
    path: 'profit-and-loss',
    getTitle: () => i18n.t('profitAndLoss:title'),
    load: () => import('@/screens/profitAndLoss/ProfitAndLossScreen'),
    requires,
    icon: 'document-text',
    menu: { group: 'sales', index: 3 },
  },
  Expenses: {
    path: 'profit-and-loss/expenses',
    getTitle: () => i18n.t('profitAndLoss:expenses.title'),
    load: () => import('@/screens/profitAndLoss/ExpensesScreen'),
    requires,
  },
};
