import { Refusal } from '@waxwing/shared/errors';
import { followGroup, listMemberships, type Membership } from '@waxwing/shared/groups/endpoints';
import { KEY_PERIOD_MS } from '@waxwing/shared/groups/limits';
import { breather } from '@waxwing/shared/slices';
import { HOUR_MS } from '@waxwing/shared/time';
import { isPassing, reportFault } from '../faults';
import type { Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { tend } from './chores';
import type { GroupContext } from './context';
import { readHolding } from './holding';
import { pursueJoin } from './joining';
import { replaceSealingKey, secureSeat, shareWithNewDevices, startOverIfKeyless } from './own-seat';
import { pruneKeys } from './pruning';
import { Reading } from './reading';
import { groupRecords, type GroupRecord } from './shelves';

/** By now a new seat's keys and first frames have either arrived or never will. */
const IN_FLIGHT_MS = HOUR_MS;

/** Groups that my account joined without this device, until it has taken them up in full. */
const adoptions: Shelf<string> = { name: 'group-adoptions', keyOf: (groupId) => groupId };

/** Moves a group on outside its stream: along the log to a time, and then to the key in force. */
const refresh = (context: GroupContext, groupId: string, from?: () => Promise<number>) =>
  context.readingLock(groupId).runExclusive(async () => {
    const before = await from?.();
    const reading = await Reading.begin(context, groupId, before);
    if (before) await reading.catchUp(before);
    const save = await reading.conclude();
    await context.store.write(async (tx) => {
      if (await reading.isOvertaken(tx)) return;
      await save(tx);
      await reading.story()(tx);
    });
  });

async function adopt(context: GroupContext, groupId: string) {
  const { api, store } = context;
  await store.write((tx) => tx.put(adoptions, groupId));
  await refresh(context, groupId, async () => (await api.call(followGroup, { groupId })).from);
  await secureSeat(context, groupId);
  await startOverIfKeyless(context, groupId);
  await store.write((tx) => tx.delete(adoptions, groupId));
}

async function visit(context: GroupContext, membership: Membership, isAdopting: boolean) {
  const { store } = context;
  const { groupId, following, sealingKeyAgeMs, rekeyWanted } = membership;
  const record = await store.get(groupRecords, groupId);
  const isSettled = sealingKeyAgeMs > IN_FLIGHT_MS;
  if (!following || (isSettled && !record?.seat) || isAdopting) {
    await adopt(context, groupId);
  } else if (!record?.seat) {
    return;
  } else if (!record.groupKey) {
    await refresh(context, groupId);
  }

  await tend(context, groupId, rekeyWanted);
  const holding = await readHolding(store, groupId);
  if (isSettled && !holding.signing) await startOverIfKeyless(context, groupId);
  await shareWithNewDevices(context, holding);
  if (sealingKeyAgeMs >= KEY_PERIOD_MS) await replaceSealingKey(context, groupId);
}

async function noteVanished(
  { outbox }: GroupContext,
  tx: Transaction,
  seated: GroupRecord[],
  memberships: Membership[],
) {
  const listed = new Set(memberships.map(({ groupId }) => groupId));
  for (const { roster, vanished: hadVanished = false } of seated) {
    const vanished = !listed.has(roster.groupId);
    const record = vanished !== hadVanished && (await tx.get(groupRecords, roster.groupId));
    if (!record || !record.seat) continue;
    tx.put(groupRecords, { ...record, vanished });
    tx.afterCommit(() => outbox.wake(roster.groupId));
  }
}

/** Compares each of my groups with the server's list, and mends what the stream cannot. */
export async function makeRounds(context: GroupContext) {
  const { api, store, signal, choreLock } = context;
  // Before the server's list, or a group that I join meanwhile would seem to be missing from it.
  const seated = (await store.list(groupRecords)).filter(({ seat }) => seat);
  const { memberships } = await api.call(listMemberships, {});
  await store.write(async (tx) => {
    await noteVanished(context, tx, seated, memberships);
    await pruneKeys(tx, memberships, context.now());
  });

  const adopting = new Set(await store.list(adoptions));
  const breathe = breather();
  let unfinished = false;
  for (const membership of memberships) {
    const { groupId, state } = membership;
    await breathe();
    try {
      if (state === 'requested') context.inBackground(pursueJoin(context, groupId));
      else
        await choreLock(groupId).runExclusive(() =>
          visit(context, membership, adopting.has(groupId)),
        );
    } catch (error) {
      if (signal.aborted) return;
      reportFault(error);
      unfinished ||= isPassing(error);
    }
  }
  if (unfinished) throw new Refusal('UNREACHABLE');
}
