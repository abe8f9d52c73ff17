import { Platform } from 'react-native';

/** ARIA allows `aria-selected` only on tabs and options, so browsers get `webAttribute` instead. */
export function getSelectionState(
  isSelected: boolean | undefined,
  webAttribute: 'aria-pressed' | 'aria-current',
) {
  if (isSelected === undefined) return {};
  return { [Platform.OS === 'web' ? webAttribute : 'aria-selected']: isSelected };
}
