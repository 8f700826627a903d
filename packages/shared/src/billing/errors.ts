export const billingErrors = {
  BAD_RECEIPT: [400, 'The store does not vouch for this purchase.'],
  TEST_PURCHASE: [403, 'This account may not make test purchases.'],
  OTHER_ACCOUNTS_PURCHASE: [409, 'This purchase belongs to another account.'],
  ALREADY_OWNED: [409, 'The store has sold this to you already.'],
  PLAN_IN_OTHER_STORE: [409, 'Another store bills your membership.'],
  PURCHASES_NOT_ALLOWED: [403, 'This device may not make purchases.'],
  STORE_UNAVAILABLE: [424, 'The store cannot be reached.'],
} as const;
