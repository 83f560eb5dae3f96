/** Calls `onChange(value, previousValue)` whenever the selected value changes. Returns an unsubscribe function. */
export function observeStore(store, selectValue, onChange) {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) {
      onChange(currentValue, previousValue);
    }
  });
}
