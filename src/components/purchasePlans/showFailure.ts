import { showToast } from '@/components/common/toast';
import { getErrorMessage } from '@/lib/api/errorMessage';

/** Shows the error of a mutation's `result`, and returns whether there was one. */
export function showFailure(result: { error?: unknown }): boolean {
  if (result.error) showToast({ message: getErrorMessage(result.error), tone: 'negative' });
  return Boolean(result.error);
}
