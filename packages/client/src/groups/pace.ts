import type { Transaction } from '../store/transaction';
import { groupRecords, lastPosts } from './shelves';

/** Remembers my latest post in slow mode, so that the composer can show the wait. */
export async function notePace(
  tx: Transaction,
  groupId: string,
  sentAt: number,
  anonymous = false,
) {
  if (!(await tx.get(groupRecords, groupId))?.roster.settings.slowModeMs) return;
  const before = await tx.get(lastPosts, groupId);
  tx.put(lastPosts, { ...before, groupId, [anonymous ? 'anonymousAt' : 'namedAt']: sentAt });
}
