import type { ClaimOutcome, Share } from '@waxwing/shared/wallet/bag';
import type { Present } from '@waxwing/shared/wallet/events';
import type { Content } from '../messaging/channel';

/** The giver's note follows the present, sealed, as its first edit. Once deleted it is empty. */
interface Noted {
  body?: string;
}

export type GiftContent = Extract<Present, { type: 'gift' }> & Noted;

export type BagContent = Extract<Present, { type: 'luckybag' }> &
  Noted &
  ClaimOutcome & { latest?: Share };

export type PresentContent = GiftContent | BagContent;

export const PRESENT_TYPES = ['gift', 'luckybag'] as const;

export const isPresent = (content: Content): content is PresentContent =>
  PRESENT_TYPES.some((type) => type === content.type);

/** Its giver takes it twice, at the ack and again from the group's stream. */
export const isFirstNote = (content: Content, note: string) =>
  isPresent(content) && (content.body ?? note) === note;
