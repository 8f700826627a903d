import { CryptoError } from '@waxwing/crypto/errors';
import { openAttachment, sealAttachment } from '@waxwing/crypto/media/attachment';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { checkFileSize } from '@waxwing/shared/media/file-size';
import { MAX_VOICE_NOTE_MS } from '@waxwing/shared/media/limits';
import type { Messages } from '../conversations/messages';
import type { SendOptions } from '../conversations/sending';
import { parseWords } from '../conversations/words';
import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import { readAvatar, type AvatarName } from './avatars';
import { imageContent, voiceContent, type ImageContent, type VoiceContent } from './content';
import { downloadOnArrival, uploadBeforeSending, withdrawWhenUnsent } from './delivery';
import type { MessageName } from './files';
import { createGallery } from './gallery';
import { Transfers } from './transfers';
import { Vault } from './vault';

export type NewImage = Pick<ImageContent, 'width' | 'height' | 'placeholder'> & {
  bytes: Uint8Array;
};
export type NewVoiceNote = Pick<VoiceContent, 'durationMs' | 'waveform'> & { bytes: Uint8Array };

type NewMedia =
  (NewImage & Pick<ImageContent, 'type' | 'body'>) | (NewVoiceNote & Pick<VoiceContent, 'type'>);

function createMediaSending({ parts, newId }: Core, messages: Messages, vault: Vault) {
  async function send(
    chat: ConversationRef,
    { bytes, ...content }: NewMedia,
    options: SendOptions,
  ) {
    const id = newId();
    checkFileSize(bytes.length);
    await vault.create({ conversationId: chat.id, id }, async (keep) => {
      const { key, digest, partCount } = await sealAttachment(parts.primitives, id, bytes, keep);
      const attachment = { key: toBase64(key), digest: toBase64(digest), partCount };
      await messages.send(chat, { ...content, attachment }, { ...options, id });
    });
    return id;
  }

  return {
    sendImage: async (
      chat: ConversationRef,
      image: NewImage,
      { caption = '', ...options }: SendOptions & { caption?: string } = {},
    ) =>
      send(chat, { type: 'image', ...image, ...(caption.trim() && parseWords(caption)) }, options),

    async sendVoiceNote(chat: ConversationRef, note: NewVoiceNote, options: SendOptions = {}) {
      if (options.anonymous) throw new Refusal('VOICE_NOTE_ANONYMOUS');
      if (note.durationMs > MAX_VOICE_NOTE_MS) throw new Refusal('VOICE_NOTE_TOO_LONG');
      return send(chat, { type: 'voice', ...note }, options);
    },
  };
}

/** A voice gives its speaker away, so even one that a modified app sends is not shown. */
function dropAnonymousVoiceNotes({ history }: Core) {
  history.changed.listen((_tx, _chat, { before, after }) => {
    const isNewVoiceNote = !before && after?.content.type === 'voice';
    if (isNewVoiceNote && after.anonymousAlias !== undefined) throw new CryptoError('malformed');
  });
}

/** Images, voice notes and avatars, alike in direct chats and groups. */
export function createMedia(core: Core, messages: Messages) {
  const vault = new Vault(core);
  const transfers = new Transfers(core, vault);
  uploadBeforeSending(core, vault, transfers);
  downloadOnArrival(core, vault, transfers);
  withdrawWhenUnsent(core);

  messages.accept(imageContent);
  messages.accept(voiceContent);
  dropAnonymousVoiceNotes(core);

  return {
    ...createMediaSending(core, messages, vault),
    progress: transfers.progress,
    findImage: createGallery(core),
    readAvatar: (name: AvatarName) => readAvatar(core, name),

    /** A message's file in the clear, downloaded first if need be. */
    async open(message: MessageName) {
      const attachment = await vault.attachmentOf(message);
      if (!attachment) throw new Refusal('ATTACHMENT_GONE');
      const key = {
        id: message.id,
        key: fromBase64(attachment.key),
        partCount: attachment.partCount,
      };
      const parts = await transfers.download(message, attachment);
      return openAttachment(core.parts.primitives, key, parts).catch(() => {
        throw new Refusal('ATTACHMENT_DAMAGED');
      });
    },
  };
}
