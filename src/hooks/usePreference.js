import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { preferencesChanged, selectPreference } from '../store/preferencesSlice';

/** Returns `[value, setValue]` for one stored preference. */
export function usePreference(key) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectPreference(state, key));
  const setValue = useCallback(
    (nextValue) => dispatch(preferencesChanged({ [key]: nextValue })),
    [dispatch, key],
  );
  return [value, setValue];
}
