import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Makes a browser ask before it reloads or closes the page while `isDirty` is true. */
export function useUnloadWarning(isDirty: boolean): void {
  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return;
    const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);
}
