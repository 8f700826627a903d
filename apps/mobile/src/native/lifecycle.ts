import type { Lifecycle, Presence } from '@waxwing/client/push/parts';
import { SECOND_MS } from '@waxwing/shared/time';
import { noop } from 'es-toolkit';
import type { AppRegistry, AppState } from 'react-native';
import type { Spec } from './specs/NativePush';

const presenceOf = (state: string | null | undefined): Presence =>
  state === 'active' || state === 'background' ? state : 'inactive';

export function createLifecycle(
  native: Spec,
  appState: typeof AppState,
  registry: typeof AppRegistry,
): Lifecycle {
  // Android runs a backgrounded app's timers only during a task. The module starts and ends it.
  registry.registerHeadlessTask('KeepRunning', () => () => new Promise(noop));

  return {
    // iOS grants about 30.
    graceMs: 20 * SECOND_MS,
    keepRunning: (on) => native.keepRunning(on),
    watch(listener) {
      listener(presenceOf(appState.currentState));
      const subscription = appState.addEventListener('change', (to) => listener(presenceOf(to)));
      return () => subscription.remove();
    },
  };
}
