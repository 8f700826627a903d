import { HASH_BYTES, KEY_BYTES } from '@waxwing/crypto/encoding';
import { base64Of, base64UpTo } from '@waxwing/shared/fields';
import { MAX_PARTS, MAX_VOICE_NOTE_MS } from '@waxwing/shared/media/limits';
import { z } from 'zod';
import { words } from '../conversations/words';
import type { Content } from '../messaging/channel';

export const WAVEFORM_BARS = 40;
export const FULL_BAR = 100;

const MAX_THUMBHASH_BYTES = 25;

const attachment = z.object({
  key: base64Of(KEY_BYTES),
  digest: base64Of(HASH_BYTES),
  partCount: z.int().min(1).max(MAX_PARTS),
});

/** Its words are the caption. */
export const imageContent = words.partial().extend({
  type: z.literal('image'),
  attachment,
  width: z.int().positive(),
  height: z.int().positive(),
  /** A ThumbHash: the blur that shows until the image has arrived. */
  placeholder: base64UpTo(MAX_THUMBHASH_BYTES),
});

export const voiceContent = z.object({
  type: z.literal('voice'),
  attachment,
  durationMs: z.int().min(1).max(MAX_VOICE_NOTE_MS),
  waveform: z.array(z.int().min(0).max(FULL_BAR)).length(WAVEFORM_BARS),
});

export type Attachment = z.infer<typeof attachment>;
export type ImageContent = z.infer<typeof imageContent>;
export type VoiceContent = z.infer<typeof voiceContent>;
export type MediaContent = ImageContent | VoiceContent;

export const isMedia = (content: Content | undefined): content is MediaContent =>
  content?.type === 'image' || content?.type === 'voice';
