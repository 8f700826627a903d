import type { GivenPiece, HandoverWindow } from '@waxwing/shared/devices/endpoints';
import { HANDOVER_WINDOW_PIECES } from '@waxwing/shared/devices/limits';
import { Refusal } from '@waxwing/shared/errors';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import type { Database } from '../db/connection';
import { deviceLinks, handoverPieces } from '../db/schema/devices';

const isLinkOf = (deviceId: string) => eq(deviceLinks.deviceId, deviceId);
const isPieceFor = (deviceId: string) => eq(handoverPieces.deviceId, deviceId);

export async function readWindow(
  db: Database,
  giver: Caller,
  deviceId: string,
): Promise<HandoverWindow> {
  const [link] = await db
    .select({ next: deviceLinks.nextPosition })
    .from(deviceLinks)
    .where(and(isLinkOf(deviceId), eq(deviceLinks.giverId, giver.deviceId)))
    .for('no key update');
  if (!link) throw new Refusal('HANDOVER_ENDED');
  return { ...link, waiting: await db.$count(handoverPieces, isPieceFor(deviceId)) };
}

export function savePiece({ transact, clock }: Context, giver: Caller, piece: GivenPiece) {
  return transact(async (tx): Promise<HandoverWindow> => {
    const { next, waiting } = await readWindow(tx, giver, piece.deviceId);
    if (piece.position < next) return { next, waiting };
    if (piece.position > next) throw new Refusal('BAD_REQUEST', { message: `${next} is next.` });
    if (waiting >= HANDOVER_WINDOW_PIECES) throw new Refusal('HANDOVER_FULL');

    await tx.insert(handoverPieces).values(piece);
    await tx
      .update(deviceLinks)
      .set({ nextPosition: next + 1, movedAt: clock() })
      .where(isLinkOf(piece.deviceId));
    return { next: next + 1, waiting: waiting + 1 };
  });
}

export async function fetchPiece({ db }: Context, { deviceId }: Caller, position: number) {
  const isMine = isPieceFor(deviceId);
  await db.delete(handoverPieces).where(and(isMine, lt(handoverPieces.position, position)));
  // Asked first, so that a piece sent just before its giver left is not passed over.
  const givers = await db.$count(
    deviceLinks,
    and(isLinkOf(deviceId), isNotNull(deviceLinks.giverId)),
  );
  const [piece] = await db
    .select({ bytes: handoverPieces.bytes })
    .from(handoverPieces)
    .where(and(isMine, eq(handoverPieces.position, position)));
  if (!piece) throw new Refusal(givers > 0 ? 'PIECE_NOT_READY' : 'HANDOVER_ENDED');
  return piece.bytes;
}
