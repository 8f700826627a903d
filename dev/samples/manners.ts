import { Alarm } from '@waxwing/client/alarm';
import { isIncoming } from '@waxwing/client/conversations/message';
import type { Conversation } from '@waxwing/client/conversations/shelves';
import { reportFault } from '@waxwing/client/faults';
import type { Messenger } from '@waxwing/client/messenger';
import type { SamplePerson } from './cast';
import { GROUP_CHAT } from './script';

async function acceptRequests({ contacts, messages }: Messenger, { greeting }: SamplePerson) {
  for (const { id, state } of await contacts.list()) {
    if (state !== 'pending_in') continue;
    await contacts.accept(id);
    await messages.sendText({ kind: 'direct', id }, greeting);
  }
}

/** In a group, a sample person speaks only on cue or when named. */
async function answer(messenger: Messenger, person: SamplePerson, conversation: Conversation) {
  const chat = { kind: conversation.kind, id: conversation.id };
  await messenger.conversations.markRead(chat);
  const history = await messenger.messages.page(chat.id);
  const spoken = history.filter(({ mine }) => mine);
  const since = Math.max(conversation.unreadSince ?? 0, spoken[0]?.sentAt ?? 0);
  const heard = history
    .filter((message) => isIncoming(message) && message.sentAt >= since)
    .map(({ content }) => (content.type === 'text' ? content.body : ''));

  const cue = GROUP_CHAT.find(
    (line) => line.answer?.by === person.publicId && heard.includes(line.text),
  );
  const name = new RegExp(`${person.nickname}|${person.publicId}`, 'i');
  const isAddressed = heard.some((text) => chat.kind === 'direct' || name.test(text));
  const smallTalk = isAddressed && person.smallTalk[spoken.length % person.smallTalk.length];
  const text = cue?.answer?.text ?? smallTalk;
  if (text) await messenger.messages.sendText(chat, text);
}

/** The last share is left for someone who is looking. */
async function claimShares({ messages, wallet }: Messenger, { id: groupId }: Conversation) {
  for (const { id, content } of await messages.page(groupId)) {
    if (content.type !== 'luckybag' || content.state !== 'open') continue;
    if (!content.won && content.remainingShares > 1)
      await wallet.claim(groupId, id).catch(reportFault);
  }
}

async function catchUp(messenger: Messenger, person: SamplePerson) {
  await acceptRequests(messenger, person);
  for (const conversation of await messenger.conversations.list()) {
    if (conversation.unread === 0) continue;
    await answer(messenger, person, conversation);
    if (person.claimsLuckyBags) await claimShares(messenger, conversation);
  }
}

/** Accepts every contact request and answers what arrives, until closed. */
export function keepAnswering(messenger: Messenger, person: SamplePerson) {
  const news = new Alarm();
  const closing = new AbortController();
  const stopWatching = messenger.watch(() => news.ring());

  async function attend() {
    while (!closing.signal.aborted) {
      news.reset();
      await catchUp(messenger, person).catch(reportFault);
      await news.sleep();
    }
  }
  const attending = attend();

  return {
    close() {
      stopWatching();
      closing.abort();
      news.ring();
      return attending;
    },
  };
}
