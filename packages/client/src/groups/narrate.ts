import type { Outcome } from '@waxwing/crypto/groups/roster-log';
import type { LoggedEntry } from '@waxwing/shared/groups/entries';
import { DAY_MS } from '@waxwing/shared/time';
import type { History } from '../conversations/history';
import type { Message } from '../conversations/message';
import type { Transaction } from '../store/transaction';
import { linesFor, type GroupLine } from './lines';
import { groupChat } from './shelves';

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
  const act = {
    id: entryId,
    sentAt: logged.at,
    by: { mine: author === mySeatId, senderId: author },
  };

  if (change.type === 'wipe') await history.wipe(tx, chat, act);
  if (change.type === 'deletePost') await history.retract(tx, chat, change.postId, 'admin');
  if (change.type === 'settings' && change.settings.lifetimeMs !== undefined) {
    await history.setLifetime(tx, chat, change.settings.lifetimeMs, act);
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
