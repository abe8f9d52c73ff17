import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** The spinner follows the user's pull only, so a background refetch never shows it. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.selection}
      colors={[colors.selection]}
      progressBackgroundColor={colors.card}
    />
  );
}
