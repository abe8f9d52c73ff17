import '@/locales';

import { render, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod/v3';

import { useZodForm } from '@/hooks/useZodForm';
import { createMoneySchema, createOptionalIntegerSchema } from '@/lib/forms/schemas';

import { Button } from './Button';
import { IntegerField } from './IntegerField';
import { MoneyField } from './MoneyField';
import { Sheet } from './Sheet';

const SCHEMA = z.object({
  cost: createMoneySchema('USD'),
  dayCount: createOptionalIntegerSchema(),
});

function CostSheet({
  onSave,
  onClose,
}: {
  onSave: (values: z.output<typeof SCHEMA>) => void;
  onClose: () => void;
}) {
  const { control, handleSubmit, formState } = useZodForm(SCHEMA, { cost: '', dayCount: '' });
  return (
    <Sheet isOpen title="Edit" onClose={onClose} hasUnsavedChanges={formState.isDirty}>
      <MoneyField control={control} name="cost" label="Cost" currency="USD" />
      <IntegerField control={control} name="dayCount" label="Days" />
      <Button label="Save" onPress={handleSubmit((values) => onSave(values))} />
    </Sheet>
  );
}

async function fillForm(cost: string, dayCount = '') {
  const handlers = { onSave: jest.fn(), onClose: jest.fn() };
  const user = userEvent.setup();
  await render(<CostSheet {...handlers} />);
  await user.paste(screen.getByLabelText('Cost'), cost);
  await user.paste(screen.getByLabelText('Days'), dayCount);
  return {
    ...handlers,
    pressButton: (name: string) => user.press(screen.getByRole('button', { name })),
  };
}

test('a decimal comma is saved as minor units, and an empty optional field as null', async () => {
  const { onSave, pressButton } = await fillForm('5,50');

  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ cost: 550, dayCount: null });
});

test.each([
  ['', '', 'Fill this in.'],
  ['five', '', 'Enter an amount, like 5.50.'],
  ['5', '-1', 'Enter 0 or more.'],
  ['5', '1.5', 'Enter a whole number.'],
])('cost %j with days %j shows "%s" and saves nothing', async (cost, dayCount, expectedMessage) => {
  const { onSave, pressButton } = await fillForm(cost, dayCount);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

test('a sheet with typed text closes only after confirmation', async () => {
  const { onClose, pressButton } = await fillForm('5');

  await pressButton('Close');
  expect(onClose).not.toHaveBeenCalled();

  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});
