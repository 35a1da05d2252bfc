import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import type { Settings } from './settings';
import { settingsChanged } from './settings-slice';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[key]);
  const change = useCallback(
    (next: Settings[Key]) => void dispatch(settingsChanged({ [key]: next })),
    [dispatch, key],
  );
  return [value, change];
}
