import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { ToastHost } from './ToastHost';

type OverlayProps = { label: string; onRequestClose: () => void; children: ReactNode };

/** A modal layer with a scrim. The scrim, Android's back button and the Escape key request closing. */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onRequestClose}
    >
      <Pressable
        aria-hidden
        focusable={false}
        tabIndex={-1}
        onPress={onRequestClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {children}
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
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
      boxShadow: shadows.raised,
    },
  });
