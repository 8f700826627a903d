import type { DeviceGrant, DeviceOffer } from '@waxwing/shared/devices/endpoints';
import { deviceLinked } from '@waxwing/shared/devices/events';
import { Refusal } from '@waxwing/shared/errors';
import { and, eq, getTableColumns, gt, isNull, ne } from 'drizzle-orm';
import type { Session } from '../auth/authenticate';
import { bindSession } from '../auth/sessions';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { sessions } from '../db/schema/accounts';
import { deviceLinks } from '../db/schema/devices';
import { cursors } from '../db/schema/relay';
import type { Transaction } from '../db/transaction';
import { addToStock } from '../prekeys/stock';
import { announceDevices, appendList } from './chain';
import { addDevice, provenDevice } from './registration';

const isLinkOf = (session: Session) => eq(deviceLinks.sessionId, session.id);

export async function saveOffer({ db, clock }: Context, session: Session, input: DeviceOffer) {
  if (session.deviceId) throw new Refusal('FORBIDDEN');
  const { id: deviceId } = await provenDevice(session, input);
  const { offer, prekeys } = input;
  await db.delete(deviceLinks).where(and(isLinkOf(session), isNull(deviceLinks.grant)));
  await db
    .insert(deviceLinks)
    .values({ deviceId, sessionId: session.id, offer, prekeys, movedAt: clock() })
    .onConflictDoNothing();
}

export async function readGrant({ db }: Context, session: Session) {
  const [link] = await db
    .select({ grant: deviceLinks.grant })
    .from(deviceLinks)
    .where(isLinkOf(session));
  return { grant: link?.grant ?? null };
}

export const closeLink = ({ db }: Context, session: Session) =>
  db.delete(deviceLinks).where(isLinkOf(session));

const openLinks = ({ clock }: Context, db: Database, userId: string) =>
  db
    .select(getTableColumns(deviceLinks))
    .from(deviceLinks)
    .innerJoin(sessions, eq(sessions.id, deviceLinks.sessionId))
    .where(
      and(eq(sessions.userId, userId), isNull(sessions.deviceId), gt(sessions.expiresAt, clock())),
    );

export async function readOffers(context: Context, { userId }: Caller) {
  return { offers: (await openLinks(context, context.db, userId)).map(({ offer }) => offer) };
}

/** The new device reads each group on from where the linking one is, so no post falls between. */
async function copyGroupCursors({ relay }: Context, tx: Transaction, from: string, to: string) {
  const readCursors = () =>
    tx
      .select()
      .from(cursors)
      .where(and(eq(cursors.deviceId, from), ne(cursors.streamId, from)));
  // Read again under the groups' locks, or a removal at this moment would miss the new device.
  const groupIds = (await readCursors()).map(({ streamId }) => streamId);
  await relay.lock(tx, groupIds);
  const copies = (await readCursors()).map((cursor) => ({ ...cursor, deviceId: to }));
  if (copies.length > 0) await tx.insert(cursors).values(copies);
}

export function grantLink(context: Context, caller: Caller, { list, grant }: DeviceGrant) {
  const { userId, deviceId: giverId } = caller;
  return context.transact(async (tx) => {
    const change = await appendList(tx, caller, list);
    if (!change) return;
    const [device, ...others] = change.added;
    if (!device || others.length + change.removed.length > 0) throw new Refusal('BAD_DEVICE_LIST');
    const link = (await openLinks(context, tx, userId)).find((one) => one.deviceId === device.id);
    if (!link) throw new Refusal('WRONG_LINK_CODE');

    await addDevice(context, tx, userId, device);
    await addToStock(tx, { userId, deviceId: device.id }, link.prekeys);
    await bindSession(context, tx, link.sessionId, device.id);
    await tx
      .update(deviceLinks)
      .set({ grant, giverId, movedAt: context.clock() })
      .where(eq(deviceLinks.deviceId, device.id));
    await copyGroupCursors(context, tx, giverId, device.id);
    await announceDevices(context, tx, userId);
    const linked = { deviceId: device.id };
    await context.relay.append(tx, [giverId], deviceLinked, linked, { lasting: true });
  });
}
