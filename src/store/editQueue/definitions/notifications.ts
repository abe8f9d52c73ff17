import { i18n } from '@/locales';

import type { EditDefinitions } from '../types';

export const notificationEdits: EditDefinitions = {
  updateNotificationSettings: {
    describe: () => i18n.t('offline:edits.updateNotificationSettings'),
    listRecordKeys: ({ notificationSettingsUpdate }) =>
      Object.keys(notificationSettingsUpdate).map((event) => `notification:${event}`),
    patches: {
      getNotificationSettings: (settings, { notificationSettingsUpdate }) => {
        Object.assign(settings, notificationSettingsUpdate);
      },
    },
  },
};
