import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type ImportsParamList = { ReportUpload: undefined };

export const importsRoutes: RouteDefinitions<ImportsParamList> = {
  ReportUpload: {
    path: 'upload-reports',
    menuPath: 'stores',
    getTitle: () => i18n.t('imports:title'),
    load: () => import('@/screens/imports/ReportUploadScreen'),
    requires: { role: 'owner' },
  },
};
