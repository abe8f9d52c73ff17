import { i18n, namespaces } from '@/locales';

import { getErrorCode } from './apiError';

/**
 * The seller's words for a failed request: the text at `errorCodes.<code>` in whichever locale
 * namespace declares it, else a general message.
 */
export function getErrorMessage(error: unknown): string {
  return i18n.t(`errorCodes.${getErrorCode(error)}`, {
    ns: namespaces,
    defaultValue: i18n.t('errorCodes.unknown_error', { ns: 'errors' }),
  });
}
