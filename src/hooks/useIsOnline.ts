import { selectIsOnline } from '@/store/connectivitySlice';
import { useAppSelector } from '@/store/hooks';

/** False when the device has no network, or the server could not be reached and no sync has succeeded since. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
