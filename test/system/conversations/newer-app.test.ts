import { expect, test } from 'vitest';
import { z } from 'zod';
import { startConversations } from './setup';

const { talk } = await startConversations();

const poll = { type: 'poll', question: 'Saturday?' };
const pollContent = z.object({ type: z.literal('poll'), question: z.string() });

test.each(['direct', 'group'])(
  'in a %s chat, content from a newer app is kept, and shows in its place after an update',
  async (kind) => {
    const { ben, atAna, atBen } = await talk(kind);
    const replyTo = await atAna.say('Before');
    const id = await atAna.messages.send(atAna.chat, poll, { replyTo });
    await atAna.messages.react(atAna.chat, id, '👍');
    await atAna.say('After');
    await atBen.shows('Before', '(unknown)', 'After');
    await atBen.conversations.markRead(atBen.chat);

    await ben.restart();
    atBen.messages.accept(pollContent);
    await atBen.messages.reopenKept();
    expect(await atBen.lines()).toEqual(['Before', '(poll)', 'After']);
    await atBen.has(id, {
      content: poll,
      quote: { id: replyTo },
      reactions: { counts: { '👍': 1 } },
    });
    await atBen.is({ unread: 0 });
  },
);

test('nobody can send a system line or a deletion mark', async () => {
  const { atAna, atBen } = await talk('direct');
  for (const forged of [
    { type: 'system', line: { kind: 'expired' } },
    { type: 'retracted', by: 'admin' },
  ]) {
    await atAna.messages.send(atAna.chat, { type: 'other', toJSON: () => forged });
  }
  await atBen.shows('(unknown)', '(unknown)');
});
