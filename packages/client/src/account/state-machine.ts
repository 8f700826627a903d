import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { ClientState, StateOf, Status } from './state';

const isOneOf = <Some extends Status>(
  state: ClientState,
  statuses: readonly Some[],
): state is StateOf<Some> => statuses.some((status) => status === state.status);

/** Moves the client from state to state, one step at a time. */
export class StateMachine {
  readonly state = createStore<ClientState>(() => ({ status: 'starting' }));
  private readonly turns = new Mutex();
  private readonly stopping = new AbortController();
  readonly signal = this.stopping.signal;

  /** Does nothing in any other state, which makes a second tap harmless. */
  from<Some extends Status>(
    statuses: readonly Some[],
    step: (state: StateOf<Some>) => Promise<ClientState> | ClientState,
  ): Promise<void> {
    return this.turns.runExclusive(async () => {
      const current = this.state.getState();
      if (this.signal.aborted || !isOneOf(current, statuses)) return;
      this.state.setState(await step(current), true);
    });
  }

  /** Waits for the step in progress, and answers with the last state. */
  stop(): Promise<ClientState> {
    this.stopping.abort();
    return this.turns.runExclusive(() => this.state.getState());
  }
}
