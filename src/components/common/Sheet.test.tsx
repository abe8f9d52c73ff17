import '@/locales';

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { Sheet } from './Sheet';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

type ParamList = { List: undefined; Form: undefined; Other: undefined };

const Stack = createNativeStackNavigator<ParamList>();
const navigationRef = createNavigationContainerRef<ParamList>();

/** Renders `content` as the screen Form, above the screen List. */
function renderForm(content: ReactNode) {
  return render(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
    >
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => content}</Stack.Screen>
        <Stack.Screen name="Other">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test.each([
  ['Android’s back button', 'requestClose'],
  ['VoiceOver’s escape gesture', 'accessibilityEscape'],
])('%s closes a sheet', async (_, eventName) => {
  const onClose = jest.fn();
  await renderForm(<Sheet isOpen title="Edit" onClose={onClose} />);

  await fireEvent(screen.getByText('Edit'), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android’s back button asks before it closes a sheet with unsaved changes', async () => {
  const onClose = jest.fn();
  await renderForm(<Sheet isOpen hasUnsavedChanges title="Edit" onClose={onClose} />);

  await fireEvent(screen.getByText('Edit'), 'requestClose');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet does not cover a screen that opens above its own', async () => {
  await renderForm(<Sheet isOpen title="Edit" onClose={jest.fn()} />);

  await act(() => navigationRef.navigate('Other'));

  expect(screen.queryByText('Edit', { includeHiddenElements: true })).toBeNull();
});

test('going back from an unsaved form leaves it only after confirmation', async () => {
  await renderForm(<UnsavedChangesGuard isDirty />);

  await act(() => navigationRef.goBack());
  expect(navigationRef.getCurrentRoute()?.name).toBe('Form');

  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(navigationRef.getCurrentRoute()?.name).toBe('List');
});

test('an unsaved form under another screen still asks before it is removed', async () => {
  await renderForm(<UnsavedChangesGuard isDirty />);
  await act(() => navigationRef.navigate('Other'));

  await act(() => navigationRef.navigate('List', undefined, { pop: true }));

  expect(screen.getByText('Discard your changes?', { includeHiddenElements: true })).toBeTruthy();
});
