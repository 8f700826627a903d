import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const watchForeground = (listener: () => void) => focusManager.subscribe(listener);

/** Whether someone can see this screen: it is on top, and so is the app. */
export function useIsWatched() {
  const inForeground = useSyncExternalStore(watchForeground, () => focusManager.isFocused());
  return useIsFocused() && inForeground;
}
