import { View, type ViewProps } from 'react-native';

import { type Spacing, spacing } from '@/constants/spacing';

export function Stack({ gap = 'md', style, ...viewProps }: ViewProps & { gap?: Spacing }) {
  return <View {...viewProps} style={[{ gap: spacing[gap] }, style]} />;
}
