import { fromUtf8 } from '@waxwing/shared/bytes';
import { partition, pick, without } from 'es-toolkit';
import type { Message } from '../conversations/message';
import { conversations, messagesOf, type Conversation } from '../conversations/shelves';
import type { Session } from '../core';
import { groupRecords, seatShelvesOf } from '../groups/shelves';
import { isMedia } from '../media/content';
import { partPath } from '../media/files';
import { cursorsOf } from '../messaging/take-page';
import type { PlacedRecord } from '../store/records';
import { familyOf } from '../store/snapshot';
import type { Transaction } from '../store/transaction';
import { CARGO, type HandoverProgress, type Piece } from './cargo';

/** The new device, and the one that it inherits from. */
export type Heir = Omit<Session, 'api'> & { giverId: string };

/** No outbox here holds the message. If the other device gets it sent, its copy settles it. */
const withoutOutbox = (message: Message): Message =>
  message.status === 'sending' ? { ...message, status: 'failed' } : message;

function asOwn({ identity, giverId }: Heir, record: PlacedRecord): PlacedRecord | [] {
  switch (familyOf(record.shelf)) {
    case 'cursors':
      // A store that has started over also holds the cursors of the device that it was.
      if (record.shelf !== cursorsOf(giverId).name) return [];
      return { ...record, shelf: cursorsOf(identity.deviceId).name };
    case 'messages':
      return { ...record, value: withoutOutbox(record.value as Message) };
    default:
      return record;
  }
}

/** A chat's settings come even if its messages do not. A direct chat stays unlisted until it has one. */
async function adoptChoices(tx: Transaction, theirs: Conversation[]) {
  const own = await tx.getMany(
    conversations,
    theirs.map(({ id }) => id),
  );
  for (const chat of theirs) {
    const { kind, id, lastMessageAt, wipedUpTo } = chat;
    const empty = { kind, id, lastMessageAt, wipedUpTo, unread: 0, hidden: kind === 'direct' };
    const choices = pick(chat, ['mutedUntil', 'pinned', 'lifetimeMs', 'chosenAt']);
    tx.put(conversations, { ...(own.get(id) ?? empty), ...choices });
  }
}

async function unpackAccount({ store }: Heir, records: PlacedRecord[]) {
  const [chats, others] = partition(records, ({ shelf }) => shelf === conversations.name);
  const theirs = chats.map(({ value }) => value as Conversation);
  await store.write((tx) => {
    // This device may hold an older roster of the same group.
    for (const { shelf, key } of others)
      if (shelf === groupRecords.name) tx.clear(seatShelvesOf(key));
    return adoptChoices(tx, theirs);
  });
  await store.restore(others);
}

/** Saves a piece. Saving it again changes nothing. */
export async function unpack(heir: Heir, piece: Exclude<Piece, { stage: 'end' }>) {
  const { store, parts } = heir;
  if (piece.stage === 'files') {
    const { message, position, part } = piece;
    const owner = await store.get(messagesOf(message.conversationId), message.id);
    if (isMedia(owner?.content)) await parts.files.write(partPath(message, position), part);
    return;
  }
  const theirs = JSON.parse(fromUtf8(piece.records)) as PlacedRecord[];
  const records = theirs.flatMap((record) => asOwn(heir, record));
  await (piece.stage === 'account' ? unpackAccount(heir, records) : store.restore(records));
}

/** Half of a stage is no use: rosters would lack seats, and messages their countdowns. */
export async function discardUnfinished({ store }: Heir, { stage, done, total }: HandoverProgress) {
  if (stage === 'files' || done === total) return;
  await store.discardFamilies(without<string>(CARGO[stage], 'contacts', 'pins', 'conversations'));
}
