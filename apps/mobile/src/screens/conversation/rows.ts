import type { Message } from '@waxwing/client/conversations/message';
import type { ShownMessage } from '@waxwing/client/conversations/timeline';
import { ALL_READ } from '@waxwing/client/conversations/unread';
import { MINUTE_MS } from '@waxwing/shared/time';
import { isSameDay } from 'date-fns/isSameDay';
import { partition } from 'es-toolkit';

/** After a longer pause, the same person's next message reads as a new thought. */
const MAX_PAUSE_IN_RUN_MS = 5 * MINUTE_MS;

export interface Row {
  message: ShownMessage;
  startsDay: boolean;
  /** A run is one author's messages in a row, which sit close together under one name. */
  startsRun: boolean;
  /** How many unread messages begin here. Zero in every other row. */
  startsUnread: number;
}

const continuesRun = (earlier: Message, later: Message) =>
  earlier.mine === later.mine &&
  earlier.senderId === later.senderId &&
  earlier.anonymous === later.anonymous &&
  earlier.anonymousAlias === later.anonymousAlias &&
  later.sentAt - earlier.sentAt <= MAX_PAUSE_IN_RUN_MS;

export function toRows(
  stored: readonly ShownMessage[],
  { unread, unreadSince = Infinity, unreadUntil = 0 } = ALL_READ,
): Row[] {
  // What is still on its way will land after the rest, whatever time it has been given meanwhile.
  const newestFirst = partition(stored, ({ status }) => status === 'sending').flat();
  const firstUnread = newestFirst
    .filter(({ sentAt }) => sentAt >= unreadSince && sentAt <= unreadUntil)
    .at(-1);
  return newestFirst.map((message, index) => {
    const earlier = newestFirst[index + 1];
    const startsDay = !earlier || !isSameDay(earlier.sentAt, message.sentAt);
    const startsUnread = message === firstUnread ? unread : 0;
    const startsRun = startsDay || startsUnread > 0 || !continuesRun(earlier, message);
    return { message, startsDay, startsRun, startsUnread };
  });
}
