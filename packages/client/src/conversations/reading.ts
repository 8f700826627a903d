import { timestamp } from '@waxwing/shared/fields';
import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import { shareWithOwnDevices } from './own-devices';
import type { Receipts } from './receipts';
import { readConversation } from './shelves';

/** Answers with the way to mark a chat as read, on all of my devices. */
export function createReading(core: Core, receipts: Receipts) {
  const { store, history } = core;
  const share = shareWithOwnDevices(
    core,
    { type: 'chat-read', shape: { upTo: timestamp } },
    async (tx, chat, { upTo }, at) => {
      await history.markSeen(tx, chat, upTo, at);
      await history.changeConversation(tx, chat, ({ seenElsewhereUpTo = 0 }) => ({
        seenElsewhereUpTo: Math.max(seenElsewhereUpTo, upTo),
      }));
    },
  );

  return (chat: ConversationRef) =>
    store.write(async (tx) => {
      const { unreadSince, unreadUntil } = await readConversation(tx, chat);
      if (unreadSince === undefined || unreadUntil === undefined) return;
      await receipts.noteReading(tx, chat, unreadSince);
      await history.markSeen(tx, chat, unreadUntil);
      await share(tx, chat, { upTo: unreadUntil });
    });
}
