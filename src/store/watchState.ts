import type { AppStore } from './createStore';
import type { RootState } from './rootReducer';

/** Calls `onChange` whenever the selected value changes. Returns the function that unsubscribes. */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => unknown,
  isEqual: (left: Value, right: Value) => boolean = Object.is,
): () => void {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (isEqual(previousValue, value)) return;
    previousValue = value;
    onChange(value);
  });
}
