import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { NO_FOCUS_RING } from './surfaces';
import { ToastHost } from './ToastHost';
import { useIsScreenFocused } from './useIsScreenFocused';

type OverlayProps = { label: string; onRequestClose: () => void; children: ReactNode };

function OverlayContent({ onRequestClose, children }: Omit<OverlayProps, 'label'>) {
  const styles = useThemedStyles(createStyles);
  const ref = useRef<ComponentRef<typeof View>>(null);

  // A browser would focus the first button, where a stray Enter could confirm a deletion.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = ref.current as HTMLElement | null;
    if (!element?.querySelector('input:focus, textarea:focus'))
      element?.focus({ preventScroll: true });
  }, []);

  return (
    <View
      ref={ref}
      collapsable={false}
      tabIndex={-1}
      onAccessibilityEscape={onRequestClose}
      style={styles.content}
    >
      {children}
    </View>
  );
}

/** A modal layer with a scrim. The scrim, Android's back button, Escape and VoiceOver's escape request closing. */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const styles = useThemedStyles(createStyles);
  // iOS refuses to present a modal while another one, such as a menu before it, is fading out.
  const isAnimated = !useReducedMotion() && Platform.OS !== 'ios';
  // A notification, a link or the browser's Back can open another screen under the modal.
  if (!useIsScreenFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isAnimated ? 'fade' : 'none'}
      onRequestClose={onRequestClose}
    >
      <Pressable
        aria-hidden
        focusable={false}
        tabIndex={-1}
        accessible={false}
        onPress={onRequestClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <OverlayContent onRequestClose={onRequestClose}>{children}</OverlayContent>
      <ToastHost position="top" />
    </Modal>
  );
}

export function Dialog({
  maxWidth,
  children,
  ...overlayProps
}: OverlayProps & { maxWidth: number }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Overlay {...overlayProps}>
      <KeyboardAvoidingView behavior="padding" style={styles.center}>
        <View style={[styles.dialog, { maxWidth }]}>{children}</View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    content: { ...NO_FOCUS_RING, flex: 1, pointerEvents: 'box-none' },
    center: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xl,
      pointerEvents: 'box-none',
    },
    dialog: {
      width: '100%',
      maxHeight: '88%',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
      boxShadow: shadows.raised,
    },
  });
