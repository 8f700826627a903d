import { MAX_BAG_COINS, MAX_BAG_SHARES, MAX_NOTE_GRAPHEMES } from './limits';

export const walletErrors = {
  NOT_ENOUGH_COINS: [402, 'The balance does not cover this.'],
  NOT_REVERSIBLE: [
    409,
    "Only a purchase, a refund, a gift or a claim on another's bag can be reversed.",
  ],
  GIFT_UNAVAILABLE: [409, 'This gift is not on sale at this price.'],
  GIFT_RESERVED: [403, 'This gift is reserved for a higher tier of membership.'],
  GIFT_UNDELIVERABLE: [403, 'The gift cannot be delivered.'],
  GIFT_TO_SELF: [400, 'A gift must go to someone else.'],
  NOTE_TOO_LONG: [400, `A note has at most ${MAX_NOTE_GRAPHEMES} characters.`],
  NOT_A_WHOLE_NUMBER: [400, 'An amount is a whole number, written in digits.'],
  AMBIGUOUS_NUMBER: [400, 'The mark in this amount could be a decimal point.'],
  BAD_BAG_COINS: [400, `A lucky bag holds a whole number of coins from 1 to ${MAX_BAG_COINS}.`],
  BAD_BAG_SHARES: [400, `A lucky bag has a whole number of shares from 1 to ${MAX_BAG_SHARES}.`],
  MORE_SHARES_THAN_MEMBERS: [400, 'A lucky bag has no more shares than the group has members.'],
  FEWER_COINS_THAN_SHARES: [400, 'Each share needs at least one coin.'],
  BAG_NOT_FOR_YOU: [403, 'A lucky bag is for those who have been members since it was sent.'],
} as const;
