import { fireEvent, render, screen } from '@testing-library/react-native';

import { BarChart } from './BarChart';

const BARS = [
  { key: 'jan', label: 'Jan', value: 4 },
  { key: 'feb', label: 'Feb', value: null },
];

async function renderChart() {
  const onSelect = jest.fn();
  await render(
    <BarChart
      bars={BARS}
      summary="Units by month"
      formatY={String}
      formatReadout={(index) => `Bar ${index}`}
      onSelect={onSelect}
    />,
  );
  return onSelect;
}

test('a screen reader steps through the bars and activates one', async () => {
  const onSelect = await renderChart();

  for (const actionName of ['increment', 'increment', 'increment', 'activate']) {
    await fireEvent(screen.getByLabelText('Units by month'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }

  expect(screen.getByLabelText('Units by month')).toHaveAccessibilityValue({ text: 'Bar 1' });
  expect(onSelect.mock.calls).toEqual([[1]]);
});

test('a drag selects the bar on which it ends', async () => {
  const onSelect = await renderChart();
  const touchArea = screen.getByTestId('chart-touch-area');

  await fireEvent(touchArea, 'responderGrant', { nativeEvent: { locationX: 300 } });
  await fireEvent(touchArea, 'responderRelease', { nativeEvent: { locationX: 40 } });

  expect(onSelect.mock.calls).toEqual([[0]]);
});
