import { withdrawAttachment } from '@waxwing/shared/media/endpoints';
import { pick } from 'es-toolkit';
import type { Core } from '../core';
import type { Shelf } from '../store/shelf';
import { workThrough } from './chores';
import { isMedia } from './content';
import { messageFolder, type MessageName } from './files';
import type { Transfers } from './transfers';
import type { Vault } from './vault';

/** Oldest first, since those expire first. */
const downloads: Shelf<MessageName & { sentAt: number }> = {
  name: 'attachment-downloads',
  keyOf: messageFolder,
  rankOf: ({ sentAt }) => sentAt,
};

const withdrawals: Shelf<string> = { name: 'attachment-withdrawals', keyOf: (id) => id };

/** An upload is part of its message's turn in the outbox, and so shares its order and retries. */
export function uploadBeforeSending({ outbox }: Core, vault: Vault, transfers: Transfers) {
  outbox.prerequisiteOf = ({ id, conversation, content }) => {
    if (!isMedia(content)) return undefined;
    const message = { id, conversationId: conversation.id };
    return () =>
      transfers.upload(message, content.attachment).catch(async (error: unknown) => {
        const wasCancelled = !(await vault.attachmentOf(message));
        if (!wasCancelled) throw error;
      });
  };
}

/** The server's copy will not wait for someone to open the chat. */
export function downloadOnArrival(core: Core, vault: Vault, transfers: Transfers) {
  core.history.changed.listen((tx, _, { before, after }) => {
    const hasArrived =
      isMedia(after?.content) && !isMedia(before?.content) && after.status !== 'sending';
    if (hasArrived) tx.put(downloads, pick(after, ['conversationId', 'id', 'sentAt']));
  });
  core.inBackground(
    workThrough(core, downloads, async (message) => {
      const attachment = await vault.attachmentOf(message);
      if (attachment) await transfers.download(message, attachment);
    }),
  );
}

/** What I delete only for me stays on the server, since its readers may not have it yet. */
export function withdrawWhenUnsent(core: Core) {
  core.history.removed.listen((tx, _, { message: { id, mine, content, status }, retractedBy }) => {
    const hasNoReaders = retractedBy === 'author' || status === 'sending' || status === 'failed';
    if (mine && isMedia(content) && hasNoReaders) tx.put(withdrawals, id);
  });
  core.inBackground(
    workThrough(core, withdrawals, (id) => core.api.call(withdrawAttachment, { id })),
  );
}
