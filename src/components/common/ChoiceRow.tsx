import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

type Props = {
  kind: keyof typeof ICONS;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
};

export function ChoiceRow({ kind, isSelected, onPress, disabled, ...rowProps }: Props) {
  return (
    <Touchable role={kind} aria-checked={isSelected} disabled={disabled} onPress={() => onPress()}>
      <ListRow
        {...rowProps}
        titleLines={4}
        control={
          <Icon
            name={ICONS[kind][isSelected ? 'on' : 'off']}
            size={24}
            color={isSelected ? 'brand' : 'secondary'}
          />
        }
      />
    </Touchable>
  );
}
