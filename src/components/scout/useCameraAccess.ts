import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsDemo } from '@/hooks/useAccess';

export type CameraAccess = ReturnType<typeof useCameraAccess>;

type CameraStatus = 'checking' | 'undetermined' | 'denied' | 'failed' | 'demo' | 'granted';

export function useCameraAccess() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasFailed, setHasFailed] = useState(false);
  const isDemo = useIsDemo();

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  function getStatus(): CameraStatus {
    if (isDemo) return 'demo';
    if (hasFailed) return 'failed';
    return permission?.status ?? 'checking';
  }

  return {
    status: getStatus(),
    canAskAgain: permission?.canAskAgain ?? false,
    requestAccess: () => {
      setHasFailed(false);
      void requestPermission();
    },
    reportFailure: () => setHasFailed(true),
  };
}
