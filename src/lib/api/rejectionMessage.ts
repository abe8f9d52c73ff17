import { i18n } from '@/locales';

import { getErrorCode } from './apiError';
import { getErrorMessage } from './errorMessage';

/** The seller's words for why the server rejected a queued edit. */
export function getRejectionMessage(error: unknown): string {
  return getErrorCode(error) === 'record_not_found'
    ? i18n.t('offline:rejected.deletedRecord')
    : getErrorMessage(error);
}
