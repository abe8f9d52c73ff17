import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { brandColors } from '@/constants/colors';

export function HeaderGradient(props: ViewProps) {
  return <LinearGradient colors={[brandColors.headerStart, brandColors.headerEnd]} {...props} />;
}
