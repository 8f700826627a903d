export const wallet = {
  coins_one: '{{count, number}} coin',
  coins_other: '{{count, number}} coins',
  accounts: {
    coins: {
      name: 'Coins',
      history: 'Coin history',
      about: 'Coins buy gifts and lucky bags. They cannot be cashed out.',
      empty: 'No coin history yet',
    },
    gifts: {
      name: 'Gifts received',
      history: 'Gifts received',
      about: 'What your gifts are worth. It is for show, and cannot be spent or cashed out.',
      empty: 'Gifts that people send you appear here',
    },
  },
  offline: 'This is what your phone last saw. The rest loads once you are back online.',
  inDebt:
    'The store refunded coins that you had spent. You can spend again once this is above zero.',
  entries: {
    purchase: 'Coins bought',
    refund: 'Refunded by the store',
    giftTo: '{{gift}} for {{name}}',
    giftFrom: '{{gift}} from {{name}}',
    bag: 'Lucky bag sent',
    claim: 'Won from a lucky bag',
    bag_refund: 'Unclaimed coins returned',
    reversal: 'Corrected by support',
    deletedAccount: 'a deleted account',
  },
} as const;

export const walletErrors = {
  AMBIGUOUS_NUMBER: 'That mark could be a decimal point. Type the digits alone.',
  BAD_BAG_COINS: 'A bag holds 1 to {{limit, number}} coins.',
  BAD_BAG_SHARES: 'A bag has 1 to {{limit, number}} shares.',
  BAG_NOT_FOR_YOU: 'This bag is for those who have been members since it was sent.',
  FEWER_COINS_THAN_SHARES: 'Each share needs at least 1 coin.',
  GIFT_RESERVED: 'This gift needs a higher membership.',
  GIFT_TO_SELF: 'Choose someone other than yourself.',
  GIFT_UNAVAILABLE: 'This gift or its price has changed. Update Waxwing to send it.',
  GIFT_UNDELIVERABLE: 'This gift could not be delivered. You were not charged.',
  MORE_SHARES_THAN_MEMBERS: 'That is more shares than members.',
  NOT_A_WHOLE_NUMBER: 'Enter a whole number, in digits.',
  NOT_ENOUGH_COINS: 'You do not have enough coins.',
  NOT_REVERSIBLE: 'This cannot be reversed.',
  NOTE_TOO_LONG: 'A note holds up to {{limit, number}} characters.',
} as const;
