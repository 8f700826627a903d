export const shop = {
  badges: { vip: 'VIP', svip: 'SVIP', blackgold: 'BLACK GOLD' },
  tiers: { vip: 'Member', svip: 'Super member', blackgold: 'Black-gold' },
  offline: 'Purchases need a connection.',
  nothingOnSale:
    'The store offers nothing just now. Check that you are signed in to it, and try again.',
  pending: 'Waiting for approval or payment. Your purchase arrives when the store confirms it.',
  delayed: 'Your purchase is safe. It arrives as soon as Waxwing can confirm it with the store.',

  membership: {
    title: 'Membership',
    heading: 'Wear your badge',
    pitch: 'Shown beside your name in every chat',
    months_one: '{{count, number}} month',
    months_other: '{{count, number}} months',
    currentPlan: 'Your plan',
    terms_one: '{{price}}. Renews every month until you cancel.',
    terms_other: '{{price}}. Renews every {{count, number}} months until you cancel.',
    subscribe: 'Subscribe',
    changePlan: 'Change plan',
    subscribed: 'Your badge is on',
    changeBooked: 'Your plan changes at its next renewal',
    manage: 'Manage subscription',
    restore: 'Restore purchases',
    restored: 'Membership restored',
    nothing: 'The store has no running membership to restore',
    until: 'Until {{date}}',
  },

  benefits: {
    badge: 'Badge',
    nameColour: 'Name colour',
    gifts_one: '{{count, number}} reserved gift',
    gifts_other: '{{count, number}} reserved gifts',
  },

  status: {
    labels: { active: 'Active', grace: 'Payment due', expired: 'Expired', revoked: 'Refunded' },
    renews: 'Renews on {{date}}',
    changes: 'Changes to {{tier}}, {{length}}, on {{date}}',
    ends: 'Ends on {{date}}, and will not renew',
    grace: 'The renewal failed. Update your payment details by {{date}} to keep your badge.',
    expired: 'Ended on {{date}}',
    revoked: 'The store refunded this plan, so it has ended.',
  },

  coins: {
    title: 'Coin shop',
    balance: 'Your balance',
    inDebt: 'A refund took back coins that were already spent. New coins cover those first.',
    packs: 'Coin packs',
    pack: '{{coins, number}} coins, {{price}}',
    buy: 'Buy {{coins, number}} coins · {{price}}',
    added: '{{coins, number}} coins added',
    terms: 'Coins pay for gifts and lucky bags. They never expire, and cannot be cashed out.',
  },
} as const;

export const shopErrors = {
  BAD_RECEIPT: 'The store could not confirm this purchase. If you paid, tell us under About.',
  TEST_PURCHASE: 'This was a test purchase. Nothing was charged, and nothing was added.',
  OTHER_ACCOUNTS_PURCHASE: 'This purchase belongs to another Waxwing account. Sign in to that one.',
  ALREADY_OWNED: 'The store says that you have this already. Try Restore purchases in Membership.',
  PLAN_IN_OTHER_STORE: 'Another store bills your membership. Cancel it there first.',
  PURCHASES_NOT_ALLOWED: 'This phone cannot make purchases. Check your store account and settings.',
  STORE_UNAVAILABLE: 'The store cannot be reached. Try again later.',
} as const;
