import { toBase64 } from '@waxwing/shared/bytes';
import type { Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import type { DirectContext } from './context';

/** A device list that a message named and that is not in the chain pinned here. */
interface Doubt {
  chatId: string;
  ownerId: string;
  hash: string;
  shown?: true;
}

/** One for each chat and account, so that no sender can make the shelf grow. */
const doubts: Shelf<Doubt> = {
  name: 'direct-doubts',
  keyOf: ({ chatId, ownerId }) => `${chatId}/${ownerId}`,
};

/** Most often the pin was behind. If the server has no such list, it shows the two sides a fork. */
async function settle({ devices, store, history }: DirectContext, doubt: Doubt) {
  const { hashes } = await devices.refresh(doubt.ownerId);
  await store.write(async (tx) => {
    const open = await tx.get(doubts, doubts.keyOf(doubt));
    if (open?.hash !== doubt.hash || open.shown) return;
    if (hashes.includes(doubt.hash)) {
      tx.delete(doubts, doubts.keyOf(doubt));
    } else {
      tx.put(doubts, { ...doubt, shown: true });
      await history.addLine(tx, { kind: 'direct', id: doubt.chatId }, { kind: 'keyChanged' });
    }
  });
}

export async function checkList(
  direct: DirectContext,
  tx: Transaction,
  { chatId, ownerId }: Pick<Doubt, 'chatId' | 'ownerId'>,
  pinned: readonly string[],
  named: Uint8Array,
) {
  const doubt = { chatId, ownerId, hash: toBase64(named) };
  if (pinned.includes(doubt.hash)) return;
  if ((await tx.get(doubts, doubts.keyOf(doubt)))?.hash === doubt.hash) return;
  tx.put(doubts, doubt);
  tx.afterCommit(() => direct.inBackground(settle(direct, doubt)));
}

/** For those that a lost connection or a restart interrupted. */
export async function finishListChecks(direct: DirectContext) {
  for (const doubt of await direct.store.list(doubts)) {
    if (!doubt.shown) await settle(direct, doubt);
  }
}
