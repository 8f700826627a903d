import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { invariant, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { insist } from './insist';
import type { Player } from './player';

/** Where a message shows: on whose phone, and in which of its chats. */
export type Screen = readonly [reader: Player, chatId: string];

/** All that one person says in one chat. */
export class Voice {
  readonly said: { id: string; body: string }[] = [];
  /** What ran out of tries and was tapped to go again, which rightly puts it behind later ones. */
  readonly retried = new Set<string>();
  private readonly mark = randomUUID();

  constructor(
    private readonly speaker: Player,
    private readonly chat: ConversationRef,
    readonly screens: readonly Screen[],
  ) {}

  /** Resolves when the server has acked them all. */
  async say(count: number) {
    const first = this.said.length;
    const lines = range(first, first + count).map((n) => ({
      id: randomUUID(),
      body: `${this.mark} ${n}`,
    }));
    this.said.push(...lines);
    for (const { id, body } of lines) await this.write(id, body);
    for (const { id, body } of lines) await insist(() => this.seeSent(id, body));
  }

  async heard() {
    const latest = [
      ...this.said.slice(-1),
      ...this.said.filter(({ body }) => this.retried.has(body)),
    ];
    for (const [reader, chatId] of this.screens) {
      for (const { id, body } of latest) {
        await insist(async () => {
          invariant(
            await reader.messenger.messages.get(chatId, id),
            `${reader.nickname} lacks ${body}`,
          );
        });
      }
    }
  }

  expectOnceAndInOrder(texts: readonly string[]) {
    const shown = texts.filter((text) => text.startsWith(this.mark));
    const said = this.said.map(({ body }) => body);
    const wentAtOnce = (body: string) => !this.retried.has(body);
    expect(shown.toSorted()).toEqual(said.toSorted());
    expect(shown.filter(wentAtOnce)).toEqual(said.filter(wentAtOnce));
  }

  /** A crash may come just after the message was saved, so its author looks before typing again. */
  private write(id: string, body: string) {
    const { speaker, chat } = this;
    const send = async () => speaker.messenger.messages.send(chat, { type: 'text', body }, { id });
    return send().catch(() =>
      insist(async () => (await speaker.messenger.messages.get(chat.id, id)) ?? send()),
    );
  }

  private async seeSent(id: string, body: string) {
    const { messages } = this.speaker.messenger;
    const status = (await messages.get(this.chat.id, id))?.status;
    if (status === 'failed') {
      this.retried.add(body);
      await messages.retry(this.chat, id);
    }
    invariant(status && status !== 'sending' && status !== 'failed', `${body} is not sent`);
  }
}
