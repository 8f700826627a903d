import type { PrekeyStock, PrekeyUpload } from '@waxwing/shared/direct/endpoints';
import { ONE_TIME_PREKEY_STOCK } from '@waxwing/shared/direct/limits';
import { Refusal } from '@waxwing/shared/errors';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { devices } from '../db/schema/accounts';
import { oneTimePrekeys, signedPrekeys } from '../db/schema/prekeys';
import type { Transaction } from '../db/transaction';

export async function readStock(
  { db }: Pick<Context, 'db'>,
  { deviceId }: Caller,
): Promise<PrekeyStock> {
  const [stock] = await db
    .select({
      signed: signedPrekeys.prekey,
      highestId: signedPrekeys.highestId,
      oneTimeCount: db.$count(oneTimePrekeys, eq(oneTimePrekeys.deviceId, deviceId)),
    })
    .from(signedPrekeys)
    .where(eq(signedPrekeys.deviceId, deviceId));
  const { signed, highestId = 0, oneTimeCount = 0 } = stock ?? {};
  return { signedId: signed?.id ?? 0, highestId, oneTimeCount };
}

/** Takes only ids that it has not seen, so a repeated or overtaken upload changes nothing. */
export async function addToStock(
  tx: Transaction,
  caller: Caller,
  { signed, oneTime }: PrekeyUpload,
) {
  const { deviceId } = caller;
  const highestId = Math.max(signed.id, ...oneTime.map(({ id }) => id));
  const held = await tx.select().from(devices).where(eq(devices.id, deviceId)).for('no key update');
  if (held.length === 0) throw new Refusal('UNAUTHORIZED');
  const stock = await readStock({ db: tx }, caller);
  if (signed.id < stock.signedId) return;

  const row = { prekey: signed, highestId: Math.max(highestId, stock.highestId) };
  await tx
    .insert(signedPrekeys)
    .values({ deviceId, ...row })
    .onConflictDoUpdate({ target: signedPrekeys.deviceId, set: row });

  const isRotation = signed.id > stock.signedId;
  if (isRotation) await tx.delete(oneTimePrekeys).where(eq(oneTimePrekeys.deviceId, deviceId));
  const fresh = oneTime
    .filter(({ id }) => id > stock.highestId)
    .slice(0, ONE_TIME_PREKEY_STOCK - (isRotation ? 0 : stock.oneTimeCount))
    .map((prekey) => ({ deviceId, id: prekey.id, prekey }));
  if (fresh.length > 0) await tx.insert(oneTimePrekeys).values(fresh).onConflictDoNothing();
}
