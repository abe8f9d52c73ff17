import { selectPendingEdits } from '@/store/editQueue/selectors';
import { useAppSelector } from '@/store/hooks';

/** Whether an unsent edit has a record key that starts with one of `keyPrefixes`. */
export function useHasPendingEdit(...keyPrefixes: string[]): boolean {
  return useAppSelector((state) =>
    selectPendingEdits(state)
      .flatMap(({ recordKeys }) => recordKeys)
      .some((key) => keyPrefixes.some((prefix) => key.startsWith(prefix))),
  );
}
