import { randomUUID } from 'node:crypto';
import type { World } from '../world';
import { CONTACTS, everyone, members, row, users } from './row';

const rose = () => ({ orderId: randomUUID(), giftItemId: 'rose', coins: 1 });
const bag = ({ bagId }: World) => ({ bagId });

export const coinRows = [
  row('GET /wallet', users('ok')),
  row('GET /wallet/:account/entries', users('ok'), () => ({ account: 'coins', before: 1000 })),
  row('POST /gifts', { ...CONTACTS, blocked: 'GIFT_UNDELIVERABLE' }, ({ owner }) => ({
    ...rose(),
    to: owner.userId,
  })),
  row('POST /gifts', members('ok'), ({ groupId, owner }) => ({
    ...rose(),
    groupId,
    to: owner.seatId,
  })),
  row('POST /bags', members('ok'), ({ groupId }) => ({
    orderId: randomUUID(),
    groupId,
    totalCoins: 2,
    shares: 2,
  })),
  row('bag.claim', members('ok', 'BAG_NOT_FOR_YOU'), bag),
  row('GET /bags/:bagId/claims', members('ok'), bag),
  row('GET /billing/subscription', users('ok')),
  row('POST /billing/receipts', users('BAD_RECEIPT'), () => ({
    store: 'app_store',
    productId: 'coins_100',
    receipt: 'e30.e30.e30',
  })),
  row('POST /billing/app-store/notifications', everyone('BAD_RECEIPT'), () => ({
    signedPayload: 'e30.e30.e30',
  })),
];
