import { Banner } from '@/components/common/Banner';
import { getErrorMessage } from '@/lib/api/errorMessage';

/** Shows a mutation's `error` in the seller's words, and nothing while there is none. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="negative" message={getErrorMessage(error)} /> : null;
}
