import type { Voice } from '@waxwing/crypto/groups/post';
import { loadKeys, storeKeys } from '@waxwing/crypto/stored-keys';
import { Refusal } from '@waxwing/shared/errors';
import { timestamp, uuid } from '@waxwing/shared/fields';
import { z } from 'zod';
import { toOwnDevices } from '../conversations/own-devices';
import { messagesOf } from '../conversations/shelves';
import { minusUnread } from '../conversations/unread';
import type { Core } from '../core';
import type { Outgoing } from '../messaging/channel';
import type { Transaction } from '../store/transaction';
import type { GroupContext } from './context';
import { ownDeviceIds } from './key-letters';
import { keyPair } from './keyring';
import { groupChat, oneUseKeysOf, type OneUseKeys } from './shelves';

const sharedKeys = z.object({
  type: z.literal('oneUseKeys'),
  groupId: uuid,
  keys: keyPair.extend({ postId: uuid, madeAt: timestamp }),
});

/** New keys for an anonymous post, and for an edit or unsend, the keys of that post. */
async function keysFor(
  { parts, history, now }: Core,
  tx: Transaction,
  { id, conversation, amends }: Outgoing,
): Promise<OneUseKeys> {
  const shelf = oneUseKeysOf(conversation.id);
  const held = await tx.get(shelf, amends ?? id);
  if (held) return held;
  if (amends) throw new Refusal('NOT_FROM_THIS_DEVICE');
  const pair = storeKeys(await parts.primitives.generateSigningKeys());
  const keys = { ...pair, postId: id, madeAt: now() };
  tx.put(shelf, keys);
  await history.update(tx, conversation, id, (post) => ({ ...post, authorKey: keys.publicKey }));
  return keys;
}

export async function anonymousVoice(core: Core, tx: Transaction, item: Outgoing): Promise<Voice> {
  return { keys: loadKeys(await keysFor(core, tx, item)) };
}

/**
 * Nothing in an anonymous post can tell my other devices that it is mine, so they get its keys in
 * the chat between them. That is acked first, and a device reads its own stream before a group's.
 */
export async function shareOneUseKeys(context: GroupContext, items: readonly Outgoing[]) {
  const { store, outbox, waiting } = context;
  const posts = items.filter(({ anonymous, amends, sealed }) => anonymous && !amends && !sealed);
  if (posts.length === 0 || (await ownDeviceIds(context)).length === 1) return;
  async function share(post: Outgoing) {
    const keys = await store.write((tx) => keysFor(context, tx, post));
    const content = { type: 'oneUseKeys', groupId: post.conversation.id, keys };
    await outbox.deliver({ ...toOwnDevices(context), content });
  }
  await waiting.whileOnline(() => Promise.all(posts.map(share)));
}

export function receiveOneUseKeys({ handlers, history }: Core) {
  handlers.onContent(sharedKeys, async (tx, { groupId, keys }, { conversation, author }) => {
    if (conversation.kind !== 'direct' || !author.mine) return;
    tx.put(oneUseKeysOf(groupId), keys);
    // Keys that had to be sent again, over a new session, come after their post.
    const chat = groupChat(groupId);
    const post = await tx.get(messagesOf(groupId), keys.postId);
    if (post?.authorKey !== keys.publicKey) return;
    await history.changeConversation(tx, chat, (before) => minusUnread(before, post));
    await history.update(tx, chat, post.id, () => ({ ...post, mine: true, anonymous: true }));
  });
}

/** A key that outlived its post would still prove who wrote it. An unsend has yet to be signed. */
export function eraseOneUseKeysWithPosts({ history }: Core) {
  history.cleared.listen((tx, chat, upTo) => {
    if (chat.kind === 'group') tx.clear(oneUseKeysOf(chat.id), upTo);
  });
  history.removed.listen((tx, chat, { message, retractedBy }) => {
    if (message.anonymous && !retractedBy) tx.delete(oneUseKeysOf(chat.id), message.id);
  });
}
