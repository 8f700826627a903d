import { SECOND_MS } from '@waxwing/shared/time';
import { once } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Network } from '../parts';
import type { Lifecycle, Presence } from './parts';

/** Lets acks, receipts and a call's last word go out before the app sleeps again. */
export const WIND_DOWN_MS = 3 * SECOND_MS;

interface State {
  presence: Presence;
  holds: number;
}

const isAwake = ({ presence, holds }: State) => presence !== 'background' || holds > 0;

const isOnBorrowedTime = (state: State) => state.presence === 'background' && isAwake(state);

export type Wakefulness = ReturnType<typeof createWakefulness>;

/**
 * A backgrounded app hangs up before the system freezes it. So it never returns to a socket that
 * died unnoticed, and a busy group cannot keep its radio on.
 */
export function createWakefulness(network: Network, lifecycle: Lifecycle) {
  const state = createStore<State>(() => ({ presence: 'inactive', holds: 0 }));

  /** Keeps the app awake until the answer is called. */
  function hold() {
    state.setState(({ holds }) => ({ holds: holds + 1 }));
    return once(() => state.setState(({ holds }) => ({ holds: holds - 1 })));
  }

  state.subscribe((now, before) => {
    const borrows = isOnBorrowedTime(now);
    if (borrows !== isOnBorrowedTime(before)) lifecycle.keepRunning(borrows);
  });
  lifecycle.watch((presence) => {
    if (presence === 'background') setTimeout(hold(), lifecycle.graceMs);
    state.setState({ presence });
  });

  const watch: Network['watch'] = (listener) => {
    let hasNetwork = true;
    const report = () => listener(hasNetwork && isAwake(state.getState()));
    const stops = [
      state.subscribe((now, before) => {
        if (isAwake(now) !== isAwake(before)) report();
      }),
      network.watch((online) => {
        hasNetwork = online;
        report();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  };

  return {
    hold,
    /** Reads as offline while the app sleeps. */
    network: { watch },
    presence: () => state.getState().presence,
  };
}
