import { StyleSheet } from 'react-native';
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
import type { ToastOptions } from './toast';

const ICONS = {
  positive: 'checkmark-circle',
  negative: 'warning',
  neutral: 'information-circle',
} as const;
const TAB_BAR_CLEARANCE = 88;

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

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    toast: {
      width: '92%',
      maxWidth: 480,
      padding: spacing.lg,
      borderRadius: radius.control,
      backgroundColor: colors.tooltip,
      boxShadow: shadows.raised,
    },
  });
