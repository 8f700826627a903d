import { SECOND_MS } from '@waxwing/shared/time';
import { Alarm } from '../alarm';
import type { Core } from '../core';
import { reportFault } from '../faults';
import type { ConversationRef } from '../messaging/channel';
import type { Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { isIncoming } from './message';
import { readConversation } from './shelves';

/** Timers stand still while a phone sleeps, so a long wait is made of short looks at the clock. */
const CLOCK_CHECK_MS = SECOND_MS;

/** More share a write; fewer let sending and receiving in between. */
const REMOVALS_PER_WRITE = 200;

interface Countdown {
  chat: ConversationRef;
  id: string;
  endsAt: number;
}

const countdownKey = ({ chat, id }: Omit<Countdown, 'endsAt'>) => `${chat.id}/${id}`;

const countdowns: Shelf<Countdown> = {
  name: 'countdowns',
  keyOf: countdownKey,
  rankOf: ({ endsAt }) => endsAt,
};

const unseenOf = (
  conversationId: string,
): Shelf<{ id: string; sentAt: number; lifetimeMs: number }> => ({
  name: `unstarted-countdowns/${conversationId}`,
  keyOf: ({ id }) => id,
  rankOf: ({ sentAt }) => sentAt,
});

/** What comes as unread counts down from my seeing it, and anything else from its sending. */
function keepCountdowns({ history, now }: Core) {
  const start = (
    tx: Transaction,
    { kind, id: chatId }: ConversationRef,
    id: string,
    endsAt: number,
  ) => tx.put(countdowns, { chat: { kind, id: chatId }, id, endsAt });

  history.changed.listen(async (tx, chat, { before, after }) => {
    const lifetimeMs = after?.content.lifetimeMs;
    if (!lifetimeMs) return;
    const { id, sentAt, mine, status } = after;
    if (mine) {
      if (status !== 'sending' && status !== 'failed') start(tx, chat, id, sentAt + lifetimeMs);
    } else if (!before && !isIncoming(after)) {
      start(tx, chat, id, sentAt + lifetimeMs);
    } else if (!before) {
      const { seenElsewhereUpTo = 0 } = await readConversation(tx, chat);
      if (sentAt <= seenElsewhereUpTo) start(tx, chat, id, now() + lifetimeMs);
      else tx.put(unseenOf(chat.id), { id, sentAt, lifetimeMs });
    }
  });

  history.seen.listen(async (tx, chat, { upTo, at }) => {
    const seen = await tx.list(unseenOf(chat.id), { before: { rank: upTo + 1 } });
    for (const { id, lifetimeMs } of seen) {
      start(tx, chat, id, at + lifetimeMs);
      tx.delete(unseenOf(chat.id), id);
    }
  });

  history.cleared.listen((tx, chat, upTo) => tx.clear(unseenOf(chat.id), upTo));
}

/** Removes each disappearing message when its time is up, until the messenger closes. */
export async function removeDisappearing(core: Core) {
  const { store, history, now, signal } = core;
  const alarm = new Alarm();
  let nextAt: number | undefined = 0;
  keepCountdowns(core);
  signal.addEventListener('abort', () => alarm.ring());
  store.watch((shelfNames) => {
    if (!shelfNames.includes(countdowns.name)) return;
    nextAt = 0;
    alarm.ring();
  });

  async function removeDue(tx: Transaction) {
    const due = await tx.list(countdowns, {
      before: { rank: now() + 1 },
      limit: REMOVALS_PER_WRITE,
    });
    for (const countdown of due) {
      await history.remove(tx, countdown.chat, countdown.id);
      tx.delete(countdowns, countdownKey(countdown));
    }
    const [next] = await tx.list(countdowns, { limit: 1 });
    tx.afterCommit(() => (nextAt = next?.endsAt));
  }

  const isDue = () => nextAt !== undefined && nextAt <= now();
  const patienceMs = () => (nextAt === undefined ? undefined : CLOCK_CHECK_MS);
  while (!signal.aborted) {
    alarm.reset();
    if (isDue()) {
      await store.write(removeDue).catch((error: unknown) => signal.aborted || reportFault(error));
    }
    await alarm.sleep(patienceMs());
  }
}
