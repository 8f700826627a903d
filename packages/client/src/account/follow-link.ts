import { Alarm } from '../alarm';
import { pollDelayMs } from '../devices/cargo';
import { reportFault } from '../faults';
import { lookForGrant } from './applying';
import { lookForPiece } from './inheriting';
import type { SessionContext } from './session';
import type { ClientState } from './state';
import type { StateMachine } from './state-machine';

const waitsForGiver = (state: ClientState) =>
  state.status === 'applying' || (state.status === 'inheriting' && !state.brokenOff);

/** While this device is being linked, keeps asking for what the other one sends. */
export async function followLink(context: SessionContext, machine: StateMachine) {
  const { state, signal } = machine;
  const alarm = new Alarm();
  let emptyPolls = 0;
  signal.addEventListener('abort', () => alarm.ring());
  state.subscribe(() => {
    emptyPolls = 0;
    alarm.ring();
  });

  while (!signal.aborted) {
    alarm.reset();
    if (!waitsForGiver(state.getState())) {
      await alarm.sleep();
      continue;
    }
    await machine
      .from(['applying', 'inheriting'], (now) =>
        now.status === 'applying' ? lookForGrant(context, now) : lookForPiece(context, now),
      )
      .catch(reportFault);
    await alarm.sleep(pollDelayMs(emptyPolls++));
  }
}
