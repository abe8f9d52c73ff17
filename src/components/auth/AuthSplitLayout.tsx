import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Stack } from '@/components/common/Stack';
import { spacing } from '@/constants/spacing';

import { WelcomeHero } from './WelcomeHero';

/** The wide window's layout while signed out: the hero on the left, `children` on the right. */
export function AuthSplitLayout({ children }: { children: ReactNode }) {
  return (
    <View style={styles.layout}>
      <WelcomeHero />
      <ScrollView
        style={styles.pane}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.paneContent}
      >
        <Stack gap="lg" style={styles.column}>
          {children}
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  paneContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  column: { width: '100%', maxWidth: 400 },
});
