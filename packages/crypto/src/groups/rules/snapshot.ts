import { toUtf8 } from '@waxwing/shared/bytes';
import type { ChangeOf } from '@waxwing/shared/groups/entries';
import { SEAT_FIELDS, type Roster } from '@waxwing/shared/groups/roster';
import type { Primitives } from '../../primitives';
import { digestOf } from '../base64';
import { demand, demandAdmin, type Effect, type GroupState, type Scene } from './scene';

const MIN_SIGNATURES_BETWEEN_CHECKPOINTS = 64;

/** Every member hashes all seats at a checkpoint: spaced like this, at most eight per signature. */
const SEATS_PER_SIGNATURE = 8;

export const checkpointDue = ({ sinceCheckpoint, size }: Roster): boolean =>
  sinceCheckpoint >= Math.max(MIN_SIGNATURES_BETWEEN_CHECKPOINTS, size / SEATS_PER_SIGNATURE);

export async function snapshotDigest(primitives: Primitives, { roster, seats }: GroupState) {
  const sorted = [...(await seats.all())].sort((one, other) => (one.id < other.id ? -1 : 1));
  // Seats hold only ASCII, and a phone writes JSON natively but CBOR in its interpreter.
  const listed = toUtf8(JSON.stringify(sorted, SEAT_FIELDS));
  return digestOf(primitives, 'roster checkpoint', [roster, listed]);
}

/** Checked by every member, so an admin cannot show joiners a seat that the others do not see. */
export async function checkpoint(scene: Scene, change: ChangeOf<'checkpoint'>): Promise<Effect> {
  demandAdmin(scene);
  demand(checkpointDue(scene.roster), 'BAD_ENTRY');
  demand(change.digest === (await snapshotDigest(scene.primitives, scene)), 'BAD_ENTRY');
  return { roster: { sinceCheckpoint: 0 } };
}
