import type { ContactState } from '@waxwing/shared/contacts/contact';
import { Refusal } from '@waxwing/shared/errors';

/** How each of two people lists the other, if at all. */
export interface Pair {
  mine?: ContactState;
  theirs?: ContactState;
}

/** What one of my acts makes of a pair. To someone blocked, each looks as if it were ignored. */
export type Move = (pair: Pair) => Pair;

export const request: Move = ({ mine, theirs }) => {
  if (mine === 'blocked') throw new Refusal('UNBLOCK_FIRST');
  if (mine === 'pending_in') return accept({ mine, theirs });
  return { mine: mine ?? 'pending_out', theirs: theirs ?? 'pending_in' };
};

export const accept: Move = (pair) => {
  if (pair.mine === 'accepted') return pair;
  if (pair.mine !== 'pending_in') throw new Refusal('NO_REQUEST');
  return { mine: 'accepted', theirs: 'accepted' };
};

export const remove: Move = (pair) => {
  if (pair.mine === 'blocked') return pair;
  return pair.theirs === 'blocked' ? { theirs: 'blocked' } : {};
};

export const block: Move = ({ theirs }) => ({
  mine: 'blocked',
  theirs: theirs === 'pending_in' ? undefined : theirs,
});

export const unblock: Move = ({ mine, theirs }) => {
  if (mine !== 'blocked') return { mine, theirs };
  if (theirs === 'accepted') return { mine: 'accepted', theirs };
  return theirs === 'pending_out' ? { mine: 'pending_in', theirs } : { theirs };
};
