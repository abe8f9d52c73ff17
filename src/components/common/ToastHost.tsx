import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { Fill } from './Fill';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextLink } from './TextLink';
import { clearLatestToast, presentLatestToast, type ToastOptions } from './toast';
import { useIsTopToastHost } from './useIsTopToastHost';

const ICONS = {
  positive: 'checkmark-circle',
  negative: 'warning',
  neutral: 'information-circle',
} as const;
const TAB_BAR_CLEARANCE = 88;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

// Reanimated has this hook too, but the web build must not load that library before the first paint.
function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((value) => value && setIsReduced(true));
  }, []);
  return isReduced;
}

function ToastMessage({ message, tone = 'positive', action }: ToastOptions) {
  const styles = useThemedStyles(createStyles);
  return (
    <Row role="status" gap="md" style={styles.toast}>
      <Icon name={ICONS[tone]} color={tone === 'negative' ? 'onHeaderAccent' : 'onHeader'} />
      <Fill>
        <AppText variant="label" weight="medium" color="onHeader">
          {message}
        </AppText>
      </Fill>
      {action && (
        <TextLink
          label={action.label}
          color="onHeaderAccent"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const TOAST_CONFIG = {
  message: ({ props, isVisible }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastMessage {...props} /> : null,
};

/** Shows the toasts. Each modal has its own host, and a toast moves to the topmost one. */
export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const isTop = useIsTopToastHost();
  useEffect(() => {
    if (isTop) presentLatestToast();
  }, [isTop]);

  if (!isTop) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <Toast
        config={TOAST_CONFIG}
        // The default type renders an empty button off screen, which the Tab key would reach.
        type="message"
        position={position}
        topOffset={insets.top + spacing.md}
        bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        onHide={clearLatestToast}
      />
    </View>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    // A hidden toast waits outside the window, where it would make a web page scrollable.
    clip: { overflow: 'hidden', pointerEvents: 'box-none' },
    toast: {
      width: '92%',
      maxWidth: 480,
      padding: spacing.lg,
      borderRadius: radius.control,
      backgroundColor: colors.tooltip,
      boxShadow: shadows.raised,
    },
  });
