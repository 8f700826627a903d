import { belongsToLineage } from '@waxwing/crypto/groups/checkpoint';
import { stepSalt } from '@waxwing/crypto/groups/group-key';
import type { Outcome } from '@waxwing/crypto/groups/roster-log';
import { Refusal } from '@waxwing/shared/errors';
import type { Submission } from '@waxwing/shared/groups/endpoints';
import type { LoggedEntry } from '@waxwing/shared/groups/entries';
import { entryLogged } from '@waxwing/shared/groups/events';
import { NAMES_PER_LINE, subjectsOf } from '@waxwing/shared/groups/subjects';
import type { Context } from '../context';
import { groupEntries } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import { primitives } from '../primitives';
import { deviceIdsOf } from '../users/queries';
import { seatProfiles } from './members';
import { saveSeals } from './seals';

/** An entry that has passed the log's checks. */
export interface Accepted extends Omit<Submission, 'entry'> {
  logged: LoggedEntry;
  outcome: Outcome;
}

function checkSeals({ logged, outcome, seals = [] }: Accepted) {
  const most = logged.entry.change.type === 'rekey' ? outcome.roster.size : outcome.joined.length;
  if (seals.length > most) throw new Refusal('BAD_ENTRY', { message: 'There are too many seals.' });
}

const saltOf = ({ entry: { change, previous } }: LoggedEntry) =>
  change.type === 'step' && previous ? stepSalt(primitives, previous, change.newcomers) : null;

/** Stores the entry and streams it: the first row of those who arrive, the last of those who go. */
export async function publishEntry(
  context: Context,
  tx: Transaction,
  accepted: Accepted,
  accounts: { arrived: string[]; departed: string[] },
) {
  const { relay } = context;
  const { logged, outcome, seals } = accepted;
  const { entry } = logged;
  const { groupId } = outcome.roster;
  checkSeals(accepted);
  const inLineage = belongsToLineage(entry, outcome);
  await tx
    .insert(groupEntries)
    .values({ groupId, ...logged, inLineage, stepSalt: await saltOf(logged) });
  await saveSeals(tx, groupId, logged, seals);

  const { arrived, departed } = accounts;
  if (arrived.length > 0) await relay.follow(tx, groupId, await deviceIdsOf(tx, arrived));
  const lastFor = departed.length > 0 ? await deviceIdsOf(tx, departed) : undefined;
  const shown = subjectsOf(entry.change, outcome.joined).slice(0, NAMES_PER_LINE);
  const profiles = await seatProfiles(context, tx, groupId, [entry.author, ...shown]);
  // A sleeping phone may still show what this deletes, in a notification.
  const urgency = ['wipe', 'deletePost'].includes(entry.change.type) ? 'silent' : undefined;
  await relay.append(tx, [groupId], entryLogged, { ...logged, profiles }, { lastFor, urgency });
}
