import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '@/constants/fonts';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import type { SelectionProps } from './controlTypes';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

type Props<Value> = SelectionProps<Value> & { variant?: 'page' | 'header' };

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
  variant = 'page',
}: Props<Value>) {
  const styles = useThemedStyles(createStyles);
  const isWide = useIsWide();
  const isOnHeader = variant === 'header';
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, isOnHeader && styles.headerTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isWide && styles.wideThumb,
                isSelected && (isOnHeader ? styles.headerSelection : styles.selection),
              ]}
            >
              <AppText
                variant="label"
                // A wide control is as wide as its labels, so a change of weight would move them.
                weight={isSelected || isWide ? 'semibold' : 'medium'}
                color={isOnHeader ? 'onHeaderSecondary' : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={
                  isSelected && (isOnHeader ? styles.headerSelectionText : styles.selectionText)
                }
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: 3,
      borderRadius: radius.control,
      backgroundColor: colors.track,
    },
    headerTrack: { backgroundColor: colors.headerControl },
    segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 3 },
    thumb: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.control - 3,
    },
    wideThumb: { paddingHorizontal: spacing.md },
    selection: { backgroundColor: colors.thumb, boxShadow: shadows.card },
    headerSelection: { backgroundColor: colors.onHeader },
    selectionText: { color: colors.selection },
    headerSelectionText: { color: colors.headerStart },
  });
