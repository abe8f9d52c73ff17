import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/hooks/useTheme';

import { resolveTextColor, type TextColor } from './textColor';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: TextColor };

/** Decorative: the enclosing control provides the accessible name. */
export function Icon({ name, size = 20, color = 'secondary' }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={resolveTextColor(color, colors)} />;
}
