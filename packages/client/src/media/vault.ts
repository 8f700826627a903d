import { Refusal } from '@waxwing/shared/errors';
import { Mutex } from 'async-mutex';
import { messagesOf } from '../conversations/shelves';
import type { Core } from '../core';
import type { Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { workThrough } from './chores';
import { isMedia } from './content';
import { chatFolder, messageFolder, partPath, type MessageName } from './files';

/** Files that may have lost their message: those of one message or, with no id, of a whole chat. */
interface Sweep {
  conversationId: string;
  id?: string;
}

const sweeps: Shelf<Sweep & { key: string }> = {
  name: 'attachment-sweeps',
  keyOf: ({ key }) => key,
};

type KeepPart = (position: number, part: Uint8Array) => Promise<void>;

/**
 * Keeps each attachment's sealed parts for as long as its message. Files cannot join a
 * transaction, so whatever may strand some first saves a sweep, which a crash cannot lose.
 */
export class Vault {
  private readonly writer = new Mutex();

  constructor(private readonly core: Core) {
    core.history.cleared.listen((tx, chat) => this.planSweep(tx, { conversationId: chat.id }));
    core.history.removed.listen((tx, _, { message }) => {
      if (isMedia(message.content)) this.planSweep(tx, message);
    });
    core.inBackground(workThrough(core, sweeps, (sweep) => this.sweep(sweep)));
  }

  /** For a new message: `save` keeps the parts, and then saves the message. */
  create(message: MessageName, save: (keep: KeepPart) => Promise<unknown>) {
    const { store, parts } = this.core;
    return this.writer.runExclusive(async () => {
      await store.write((tx) => this.planSweep(tx, message));
      await save((position, part) => parts.files.write(partPath(message, position), part));
    });
  }

  keep(message: MessageName, position: number, part: Uint8Array) {
    return this.writer.runExclusive(async () => {
      if (!(await this.attachmentOf(message))) throw new Refusal('ATTACHMENT_GONE');
      await this.core.parts.files.write(partPath(message, position), part);
    });
  }

  read(message: MessageName, position: number) {
    return this.core.parts.files.read(partPath(message, position));
  }

  discard(message: MessageName) {
    return this.writer.runExclusive(() => this.core.parts.files.remove(messageFolder(message)));
  }

  async attachmentOf({ conversationId, id }: MessageName) {
    const content = (await this.core.store.get(messagesOf(conversationId), id))?.content;
    return isMedia(content) ? content.attachment : undefined;
  }

  private planSweep(tx: Transaction, { conversationId, id }: Sweep) {
    tx.put(sweeps, { key: this.core.newId(), conversationId, id });
  }

  /** It asks only after messages that have files, however long the chat is. */
  private sweep({ conversationId, id: onlyId }: Sweep) {
    const { store, parts } = this.core;
    return this.writer.runExclusive(async () => {
      const ids = onlyId ? [onlyId] : await parts.files.list(chatFolder(conversationId));
      const messages = await store.getMany(messagesOf(conversationId), ids);
      for (const id of ids) {
        if (!isMedia(messages.get(id)?.content))
          await parts.files.remove(messageFolder({ conversationId, id }));
      }
    });
  }
}
