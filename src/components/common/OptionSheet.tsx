import { ChoiceRow } from './ChoiceRow';
import type { SelectionProps } from './controlTypes';
import { Sheet, type SheetControlProps } from './Sheet';
import { Stack } from './Stack';

type Props<Value> = SheetControlProps &
  Omit<SelectionProps<Value>, 'label'> & { title: string; subtitle?: string };

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>) {
  return (
    <Sheet {...sheetProps}>
      <Stack role="radiogroup" aria-label={sheetProps.title} gap="sm">
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            kind="radio"
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            disabled={option.disabled}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
