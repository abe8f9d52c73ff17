import type { Colors, Tone } from '@/constants/colors';

export type TextColor =
  | 'primary'
  | 'secondary'
  | 'onHeader'
  | 'onHeaderSecondary'
  | 'onHeaderAccent'
  | 'onSelection'
  | 'onAccent'
  | Tone;

export function resolveTextColor(color: TextColor, colors: Colors): string {
  switch (color) {
    case 'primary':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onHeader':
    case 'onHeaderSecondary':
    case 'onHeaderAccent':
    case 'onSelection':
    case 'onAccent':
      return colors[color];
    default:
      return colors.tones[color].text;
  }
}
