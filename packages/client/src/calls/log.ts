import { callLogged, type LoggedCall } from '@waxwing/shared/calls/events';
import { listGroupCalls, peekAtCall } from '@waxwing/shared/calls/requests';
import { Mutex } from 'async-mutex';
import { readConversation } from '../conversations/shelves';
import type { Core } from '../core';
import { groupRecords } from '../groups/shelves';
import type { Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import type { CallLine } from './line';

/** By chat: the calls that I have seen start and not end. */
export const liveCalls: Shelf<LoggedCall> = { name: 'live-calls', keyOf: ({ chat }) => chat.id };

async function forget(tx: Transaction, { id, chat }: LoggedCall) {
  if ((await tx.get(liveCalls, chat.id))?.id === id) tx.delete(liveCalls, chat.id);
}

/** Asks the server, and forgets a call whose end this device never heard of. */
export async function peek({ socket, store }: Core, call: LoggedCall) {
  const glimpse = await socket.request(peekAtCall, { callId: call.id });
  if (glimpse.size === 0) await store.write((tx) => forget(tx, call));
  return glimpse;
}

/** A newcomer's stream begins after the event that announced the group's call. */
export function findCallsInNewGroups({ store, socket, inBackground }: Core) {
  const turns = new Mutex();
  let askedFor = new Set<string>();

  async function askIfNewlySeated() {
    const seatIds = (await store.list(groupRecords)).flatMap(({ seat }) => seat?.id ?? []);
    if (seatIds.some((id) => !askedFor.has(id))) {
      const { calls } = await socket.request(listGroupCalls, {});
      await store.write(async (tx) => {
        for (const call of calls) {
          if (!(await tx.get(liveCalls, call.chat.id))) tx.put(liveCalls, call);
        }
      });
    }
    askedFor = new Set(seatIds);
  }

  store.watch((shelfNames) => {
    if (shelfNames.includes(groupRecords.name)) inBackground(turns.runExclusive(askIfNewlySeated));
  });
}

export function keepCallLog(
  { handlers, history, identity }: Core,
  onLogged: (call: LoggedCall) => void,
) {
  handlers.onEvent(callLogged, async (tx, call, { sentAt }) => {
    const { id, chat, ending } = call;
    tx.afterCommit(() => onLogged(call));
    if (!ending) {
      tx.put(liveCalls, call);
      return;
    }

    await forget(tx, call);
    const me =
      chat.kind === 'group' ? (await tx.get(groupRecords, chat.id))?.seatId : identity.userId;
    const line: CallLine = {
      kind: 'call',
      callKind: call.kind,
      outgoing: call.from === me,
      outcome: ending.outcome,
      durationMs: ending.durationMs,
      missed: ending.missedBy.some((member) => member === me),
    };
    const { lifetimeMs } = await readConversation(tx, chat);
    const content = { type: 'system', line, ...(lifetimeMs && { lifetimeMs }) } as const;
    await history.add(tx, chat, { id, sentAt, content, status: 'sent', mine: false });
  });
}
