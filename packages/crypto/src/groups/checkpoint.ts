import type { RosterEntry } from '@waxwing/shared/groups/entries';
import type { Checkpoint, Roster } from '@waxwing/shared/groups/roster';
import type { Primitives } from '../primitives';
import { entryHolds, groupIdOf } from './entry';
import { extendLog, type Outcome } from './roster-log';
import { demand } from './rules/scene';
import { SeatMap } from './seat-map';

// A checkpoint says who the admins are, so it cannot vouch for the admin who signed it. The
// lineage does: the few entries by which authority passed from the founder's key to that admin's.

export const belongsToLineage = ({ change }: RosterEntry, { joined, changed }: Outcome): boolean =>
  'signingKey' in change && [...joined, ...changed].some(({ role }) => role !== 'member');

interface AdminKey {
  seatId: string;
  signingKey: string;
  /** False if the way from the founder crosses a Start over that no other admin confirmed. */
  proven: boolean;
}

async function findSigner(
  primitives: Primitives,
  groupId: string,
  newestFirst: AdminKey[],
  entry: RosterEntry,
): Promise<AdminKey | undefined> {
  for (const key of newestFirst) {
    if (key.seatId !== entry.author) continue;
    if (await entryHolds(primitives, groupId, key.signingKey, entry)) return key;
  }
  return undefined;
}

async function traceLineage(primitives: Primitives, groupId: string, lineage: RosterEntry[]) {
  const [founding, ...later] = lineage;
  demand(founding?.change.type === 'found', 'BAD_ENTRY');
  demand(groupId === (await groupIdOf(primitives, founding.change)), 'BAD_ENTRY');
  const keys = [{ seatId: founding.author, signingKey: founding.change.signingKey, proven: true }];
  for (const entry of later) {
    const { author, change } = entry;
    demand('signingKey' in change, 'BAD_ENTRY');
    const unsigned = change.type === 'startOver';
    const source = unsigned
      ? keys.find(({ seatId }) => seatId === author)
      : await findSigner(primitives, groupId, keys, entry);
    demand(source, 'BAD_ENTRY');
    keys.unshift({
      seatId: 'seatId' in change ? change.seatId : author,
      signingKey: change.signingKey,
      proven: source.proven && !unsigned,
    });
  }
  return keys;
}

/** Gives the roster just after the checkpoint, whose seats can then be trusted. */
export async function openCheckpoint(
  primitives: Primitives,
  groupId: string,
  { lineage, roster, seats, signed }: Checkpoint,
): Promise<{ roster: Roster; proven: boolean }> {
  demand(roster.groupId === groupId && signed.entry.change.type === 'checkpoint', 'BAD_ENTRY');
  const adminKeys = await traceLineage(primitives, groupId, lineage);
  const signer = await findSigner(primitives, groupId, adminKeys, signed.entry);
  demand(signer, 'BAD_ENTRY');
  const outcome = await extendLog(primitives, { roster, seats: new SeatMap(seats) }, signed);
  return { roster: outcome.roster, proven: signer.proven };
}
