import { Platform, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';

import { ScreenContent } from './ScreenContent';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenProps } from './screenTypes';
import { KEYBOARD_SCROLL_PROPS } from './scrollProps';
import { useRefreshControl } from './useRefreshControl';

export function Screen(props: ScreenProps) {
  const refreshControl = useRefreshControl(props.onRefresh);
  return (
    <ScreenFrame {...props}>
      <ScrollView
        // A keyboard must be able to scroll a screen whose content has no control.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        refreshControl={refreshControl}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={styles.content}
      >
        <ScreenContent {...props} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: spacing.xl } });
