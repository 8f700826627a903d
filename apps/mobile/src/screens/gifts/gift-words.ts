import { findGiftItem } from '@waxwing/shared/wallet/gift-items';
import type { TFunction } from 'i18next';

const keyOf = (giftItemId: string) => findGiftItem(giftItemId)?.id ?? 'unknown';

export const giftName = (t: TFunction, giftItemId: string): string =>
  t(`gifts.items.${keyOf(giftItemId)}.name`);

/** As it stands in a sentence: "a Lantern". */
export const giftPhrase = (t: TFunction, giftItemId: string): string =>
  t(`gifts.items.${keyOf(giftItemId)}.phrase`);
