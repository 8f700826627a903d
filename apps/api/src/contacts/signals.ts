import { signalSent, type sendSignal } from '@waxwing/shared/messages/signals';
import type { z } from 'zod';
import { contactStateOf } from './queries';
import type { Caller, Context } from '../context';
import { deviceIdsOf } from '../users/queries';

/** The answer is the same whether or not it was passed on, so it gives away no block. */
export async function passSignal(
  { db, relay }: Context,
  { userId: from, deviceId: fromDevice }: Caller,
  { userId, copies }: z.output<typeof sendSignal.input>,
) {
  const [senderView, recipientView, deviceIds] = await Promise.all([
    contactStateOf(db, from, userId),
    contactStateOf(db, userId, from),
    deviceIdsOf(db, [userId]),
  ]);
  if (senderView !== 'accepted' || recipientView !== 'accepted') return;
  for (const { to, ciphertext } of copies) {
    if (deviceIds.includes(to)) relay.notify([to], signalSent, { from, fromDevice, ciphertext });
  }
}
