import {
  ENTRY_VERSION,
  type Change,
  type ChangeOf,
  type LoggedEntry,
  type RosterEntry,
} from '@waxwing/shared/groups/entries';
import type { KeyPair, Primitives } from '../primitives';
import { digestOf, idOf, signStatement, statementHolds } from './base64';

export interface Author {
  seatId: string;
  keys: KeyPair;
}

/**
 * An `accept` or a `leave` concerns only its author and cannot take effect twice. Naming no place
 * in the log lets hundreds of invitees answer at once without any of them having to sign again.
 */
export const isAnchored = ({ type }: Change) =>
  type !== 'found' && type !== 'accept' && type !== 'leave';

export const groupIdOf = (primitives: Primitives, founding: ChangeOf<'found'>) =>
  idOf(primitives, 'group id', founding);

const entryStatement = (groupId: string, body: Omit<RosterEntry, 'signature'>) => ({
  label: 'roster entry',
  value: [groupId, body],
});

export async function signEntry(
  primitives: Primitives,
  log: { groupId: string; hash?: string },
  { seatId, keys }: Author,
  change: Change,
): Promise<RosterEntry> {
  const previous = isAnchored(change) ? log.hash : undefined;
  const body = { version: ENTRY_VERSION, author: seatId, previous, change } as const;
  const signature = await signStatement(primitives, keys, entryStatement(log.groupId, body));
  return { ...body, signature };
}

export const entryHolds = (
  primitives: Primitives,
  groupId: string,
  signingKey: string,
  { signature = '', ...body }: RosterEntry,
) => statementHolds(primitives, signingKey, entryStatement(groupId, body), signature);

export const chainHash = (primitives: Primitives, before: string | null, logged: LoggedEntry) =>
  digestOf(primitives, 'roster log', [before, logged.index, logged.at, logged.entry]);
