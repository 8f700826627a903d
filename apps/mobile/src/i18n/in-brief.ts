import { firstGraphemes } from '@waxwing/shared/text';
import type { TFunction } from 'i18next';
import { asStopwatch } from './stopwatch';

// A message in one line, for the list of chats, a quote or a notification.

/** More than the widest row shows, so that a long message costs a list no more than a short one. */
const PREVIEW_GRAPHEMES = 120;

export const asOneLine = (text: string) =>
  firstGraphemes(text, PREVIEW_GRAPHEMES).replace(/\s+/g, ' ');

export const imageInBrief = (t: TFunction, { body }: { body?: string }): string =>
  body ? t('media.photoWithCaption', { caption: asOneLine(body) }) : t('media.photo');

export const voiceInBrief = (t: TFunction, { durationMs }: { durationMs: number }): string =>
  t('media.voiceNote', { duration: asStopwatch(durationMs) });

export const bagInBrief = (t: TFunction, { body }: { body?: string }): string =>
  body ? t('bags.preview', { note: asOneLine(body) }) : t('bags.title');
