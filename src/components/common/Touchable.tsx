import { useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Marks a button as the selected one. ARIA allows `aria-selected` only on tabs and options. */
  isSelected?: boolean;
};

/** A `Pressable` with hover, pressed and disabled feedback. Browsers draw the keyboard focus ring. */
export function Touchable({ style, disabled, isSelected, ...pressableProps }: Props) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        isHovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
