import { useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { getSelectionState } from './selectionState';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  isSelected?: boolean;
};

/** A `Pressable` with hover, pressed and disabled feedback. Browsers draw the keyboard focus ring. */
export function Touchable({ style, disabled, isSelected, ...pressableProps }: Props) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...getSelectionState(isSelected, 'aria-pressed')}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        // A dimmed selected tab would blend into its track.
        isHovered && !pressableProps['aria-selected'] && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Unlike opacity, dimming keeps the label's contrast.
  hovered: { filter: 'brightness(0.95)' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
