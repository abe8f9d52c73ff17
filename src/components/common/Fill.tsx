import { StyleSheet, View, type ViewProps } from 'react-native';

/** Takes the remaining space of a `Row`, and lets its text wrap or truncate. */
export function Fill({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } });
