import type { Balances, StatementEntry, UserAccount } from '@waxwing/shared/wallet/ledger';
import { slot, type Shelf } from '../store/shelf';

/** As the server last gave them, to show while offline. They never decide a purchase. */
export const knownBalances = slot<Balances>('balances');

/** The newest page of each account, as the server last gave it, to show while offline. */
export const knownStatements: Shelf<{ account: UserAccount; entries: StatementEntry[] }> = {
  name: 'statements',
  keyOf: ({ account }) => account,
};

/** An order of mine, from before it is sent until its present shows or it is refused. */
export interface OpenOrder {
  orderId: string;
  /** What was asked for, and by which device. */
  terms: object;
  note?: string;
  paid?: boolean;
  placedAt: number;
}

export const ordersOf = (conversationId: string): Shelf<OpenOrder> => ({
  name: `orders/${conversationId}`,
  keyOf: ({ orderId }) => orderId,
  rankOf: ({ placedAt }) => placedAt,
});

export interface Claim {
  groupId: string;
  bagId: string;
}

export const unansweredClaims: Shelf<Claim> = {
  name: 'unanswered-claims',
  keyOf: ({ bagId }) => bagId,
};

/** For each chat, the latest present whose effect I have yet to see. */
export const celebrations: Shelf<{ conversationId: string; id: string }> = {
  name: 'celebrations',
  keyOf: ({ conversationId }) => conversationId,
};
