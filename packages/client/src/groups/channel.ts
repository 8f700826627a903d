import { sealPost } from '@waxwing/crypto/groups/post';
import { fromBase64 } from '@waxwing/shared/bytes';
import { isRefusal } from '@waxwing/shared/errors';
import type { PostHeader } from '@waxwing/shared/groups/post-header';
import type { Channel, Outgoing } from '../messaging/channel';
import type { GroupContext } from './context';
import { readHolding } from './holding';
import { anonymousVoice, shareOneUseKeys } from './one-use-keys';
import { notePace } from './pace';
import { readPage } from './receiving';
import { groupRecords } from './shelves';
import type { Upkeep } from './upkeep';

function amendmentOf({ amends, content }: Outgoing): PostHeader['amendment'] {
  if (!amends) return undefined;
  return content.type === 'unsend' ? 'unsend' : true;
}

/**
 * Sending only ever waits for a key, and never makes one: an anonymous post must not be followed
 * by a signed entry from its author.
 */
export function createChannel(context: GroupContext, upkeep: Upkeep): Channel {
  const { store, outbox, parts, readingLock } = context;
  return {
    prepare: (items) => shareOneUseKeys(context, items),

    async seal(tx, item, plaintext) {
      const groupId = item.conversation.id;
      const { roster, seat, signing, groupKey } = await readHolding(tx, groupId);
      if (!groupKey || !signing || seat.invitedBy || roster.rekeyDue) return 'later';
      const anonymous = item.anonymous ? true : undefined;
      const amendment = amendmentOf(item);
      const voice = anonymous
        ? await anonymousVoice(context, tx, item)
        : { seatId: seat.id, keys: signing };
      const keyId = roster.key.id;
      const place = { groupId, keyId, postId: item.id, groupKey: fromBase64(groupKey.secret) };
      const sealed = await sealPost(parts.primitives, place, voice, plaintext);
      return { to: groupId, post: { keyId, anonymous, amendment }, ...sealed };
    },

    async reseal({ conversation, sealed }, refusal) {
      if (!isRefusal(refusal, 'STALE_KEY', 'REKEY_DUE')) return 'never';
      const record = await store.get(groupRecords, conversation.id);
      if (record?.roster.key.id !== sealed?.post?.keyId) outbox.wake(conversation.id);
      return 'later';
    },

    async onSent(tx, { conversation, anonymous, amends }, { sentAt }) {
      if (!amends) await notePace(tx, conversation.id, sentAt, anonymous);
    },

    read: (groupId, page) =>
      readingLock(groupId).runExclusive(() => readPage(context, groupId, page, upkeep.react)),
  };
}
