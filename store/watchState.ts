// Runs a side effect when one part of the state changes.
import type { Unsubscribe } from '../services/types';
import type { AppStore, RootState } from './rootReducer';

export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) onChange(currentValue, previousValue);
  });
}
