import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

type Props = {
  value: boolean;
  onChange: (value: boolean) => void;
  label: string;
  disabled?: boolean;
};

export function Switch({ value, onChange, label, disabled }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      style={styles.target}
    >
      <View
        style={[styles.track, { backgroundColor: value ? colors.selection : colors.controlBorder }]}
      >
        <View
          style={[styles.thumb, value && styles.thumbOn, { backgroundColor: colors.onSelection }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, marginVertical: -10, justifyContent: 'center' },
  track: { width: MIN_TOUCH_SIZE, padding: 3, borderRadius: radius.pill },
  thumb: { width: 20, height: 20, borderRadius: radius.pill },
  thumbOn: { alignSelf: 'flex-end' },
});
