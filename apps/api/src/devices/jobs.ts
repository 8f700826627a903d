import { HANDOVER_PATIENCE_MS } from '@waxwing/shared/devices/limits';
import { HOUR_MS } from '@waxwing/shared/time';
import { inArray, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { deviceLinks, handoverPieces, revocations } from '../db/schema/devices';
import type { Job } from '../jobs';

/** The grant stays, because the new device cannot trust its own list without it. */
async function endStalledHandovers({ db, clock }: Context) {
  const isStalled = lte(deviceLinks.movedAt, clock() - HANDOVER_PATIENCE_MS);
  const stalled = db.select({ id: deviceLinks.deviceId }).from(deviceLinks).where(isStalled);
  await db.update(deviceLinks).set({ giverId: null }).where(isStalled);
  await db.delete(handoverPieces).where(inArray(handoverPieces.deviceId, stalled));
}

async function forgetRevocations({ db, clock }: Context) {
  await db.delete(revocations).where(lte(revocations.expiresAt, clock()));
}

export const deviceJobs = (context: Context): Job[] => [
  { name: 'end stalled handovers', everyMs: HOUR_MS, run: () => endStalledHandovers(context) },
  { name: 'forget revocations', everyMs: HOUR_MS, run: () => forgetRevocations(context) },
];
