import { type ComponentRef, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import type { SelectionProps } from './controlTypes';
import { Touchable } from './Touchable';

export function Tabs<Value extends string | number>({
  options,
  value,
  onChange,
  label,
}: SelectionProps<Value>) {
  const { colors } = useTheme();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isInLastHalf = options.findIndex((option) => option.value === value) > options.length / 2;

  // Tabs that overflow a narrow screen scroll to the end that holds the selected one.
  useEffect(() => {
    if (isInLastHalf) scrollRef.current?.scrollToEnd({ animated: false });
    else scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [isInLastHalf]);

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={() =>
        isInLastHalf && scrollRef.current?.scrollToEnd({ animated: false })
      }
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <AppText
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'accent' : 'secondary'}
            >
              {option.label}
            </AppText>
            {isSelected && <View style={[styles.underline, { backgroundColor: colors.accent }]} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.xs },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: {
    position: 'absolute',
    bottom: 0,
    left: spacing.md,
    right: spacing.md,
    height: 3,
    borderRadius: radius.pill,
  },
});
