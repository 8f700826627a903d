import type { Outcome } from '@waxwing/crypto/groups/roster-log';
import type { LoggedEntry } from '@waxwing/shared/groups/entries';
import { DAY_MS } from '@waxwing/shared/time';
import type { History } from '../conversations/history';
import type { Message } from '../conversations/message';
import { messagesOf } from '../conversations/shelves';
import type { Transaction } from '../store/transaction';
import { linesFor, type GroupLine } from './lines';
import { groupChat, oneUseKeysOf } from './shelves';

function addTurnover(message: Message, more: Extract<GroupLine, { kind: 'turnover' }>): Message {
  const { content } = message;
  if (content.type !== 'system' || content.line.kind !== 'turnover') return message;
  const { joined, left } = content.line;
  const line = { ...more, joined: joined + more.joined, left: left + more.left };
  return { ...message, content: { ...content, line } };
}

export interface Happening {
  logged: LoggedEntry;
  outcome: Outcome;
  mySeatId: string;
}

/** Does to the conversation what an entry says, and adds its lines. */
export async function narrate(history: History, tx: Transaction, happening: Happening) {
  const { logged, outcome, mySeatId } = happening;
  const { author, change } = logged.entry;
  const chat = groupChat(outcome.roster.groupId);
  const entryId = `entry:${logged.index}`;

  if (change.type === 'wipe') {
    await history.clear(tx, chat, logged.at - 1);
    tx.clear(oneUseKeysOf(chat.id));
  }
  const deleted =
    change.type === 'deletePost' && (await tx.get(messagesOf(chat.id), change.postId));
  if (deleted) {
    await history.remove(tx, chat, deleted.id);
    const inItsPlace = { id: entryId, sentAt: deleted.sentAt };
    await history.addLine(tx, chat, { kind: 'postDeleted', by: author }, inItsPlace);
  }

  for (const [position, line] of linesFor(logged, outcome, mySeatId).entries()) {
    let id = `${entryId}:${position}`;
    if (line.kind === 'turnover') {
      id = `turnover:${Math.floor(logged.at / DAY_MS)}`;
      await history.update(tx, chat, id, (message) => addTurnover(message, line));
    }
    await history.addLine(tx, chat, line, { id, sentAt: logged.at });
  }
}
