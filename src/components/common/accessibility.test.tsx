import '@/locales';

import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, PixelRatio, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Input } from './Input';
import { Screen } from './Screen';

afterEach(() => jest.restoreAllMocks());

test('a field’s error is announced on iOS, which has no live regions', async () => {
  await render(<Input label="Cost" />);

  await screen.rerender(<Input label="Cost" error="Fill this in." />);

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls.map(([message]) => message)).toEqual(
    Platform.OS === 'ios' ? ['Cost: Fill this in.'] : [],
  );
});

test.each([
  [0.8, 2],
  [1, 2],
  [2, 4],
  [3.1, 4],
])('at the font scale %d, a limit of 2 lines becomes %d', async (fontScale, expectedLineCount) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

  await render(<AppText numberOfLines={2}>Title</AppText>);

  expect(screen.getByText('Title')).toHaveProp('numberOfLines', expectedLineCount);
});

test('a screen’s footer stays above the home bar', async () => {
  await render(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <Screen level="tab" title="Title" footer={<AppText>Save</AppText>} />
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByTestId('screen-footer')).toHaveStyle({ paddingBottom: 46 });
});
