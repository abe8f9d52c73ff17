import { AppText } from './AppText';
import { Chip } from './Chip';
import type { SelectionProps } from './controlTypes';
import { playSelectionHaptic } from './haptics';
import { Row } from './Row';
import { Stack } from './Stack';

export function ChipGroup<Value extends string | number | null>({
  options,
  value,
  onChange,
  label,
}: SelectionProps<Value>) {
  return (
    <Stack gap="sm">
      {label !== undefined && (
        <AppText role="heading" variant="label" weight="medium" color="secondary">
          {label}
        </AppText>
      )}
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            disabled={option.disabled}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          />
        ))}
      </Row>
    </Stack>
  );
}
