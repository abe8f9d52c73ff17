import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

/** Lets a keyboard user bypass the sidebar. It is on screen only while it has the focus. */
export function SkipLink({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('navigation');
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Touchable
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onPress={onPress}
      style={[styles.link, !isFocused && styles.offscreen]}
    >
      <AppText weight="semibold" color="onSelection">
        {t('skipToContent')}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    link: {
      position: 'absolute',
      zIndex: 1,
      top: spacing.lg,
      left: spacing.lg,
      padding: spacing.lg,
      borderRadius: radius.control,
      backgroundColor: colors.selection,
    },
    offscreen: { transform: [{ translateY: '-200%' }] },
  });
