import type { Message } from '@waxwing/client/conversations/message';
import { MINUTE_MS } from '@waxwing/shared/time';
import { isSameDay } from 'date-fns/isSameDay';

/** After a longer pause, the same person's next message reads as a new thought. */
const MAX_PAUSE_IN_RUN_MS = 5 * MINUTE_MS;

export interface Row {
  message: Message;
  startsDay: boolean;
  /** A run is one author's messages in a row, which sit close together under one name. */
  startsRun: boolean;
}

const continuesRun = (earlier: Message, later: Message) =>
  earlier.mine === later.mine &&
  earlier.senderId === later.senderId &&
  earlier.anonymousAlias === later.anonymousAlias &&
  later.sentAt - earlier.sentAt <= MAX_PAUSE_IN_RUN_MS;

export const toRows = (newestFirst: readonly Message[]): Row[] =>
  newestFirst.map((message, index) => {
    const earlier = newestFirst[index + 1];
    const startsDay = !earlier || !isSameDay(earlier.sentAt, message.sentAt);
    return { message, startsDay, startsRun: startsDay || !continuesRun(earlier, message) };
  });
