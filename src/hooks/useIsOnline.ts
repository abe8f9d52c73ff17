import { selectIsOnline } from '@/store/accountSync';
import { useAppSelector } from '@/store/hooks';

/** False when the device has no network, or the last sync did not reach the server. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
