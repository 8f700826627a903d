import type { ConversationRef } from '../messaging/channel';
import type { Transaction } from '../store/transaction';

type Listener<News> = (tx: Transaction, chat: ConversationRef, news: News) => unknown;

/** Lets other subjects take part in a write, so that what they keep is never out of step. */
export class Hook<News> {
  private readonly listeners: Listener<News>[] = [];

  listen(listener: Listener<News>) {
    this.listeners.push(listener);
  }

  async run(tx: Transaction, chat: ConversationRef, news: News) {
    for (const listener of this.listeners) await listener(tx, chat, news);
  }
}
