import { expect, it } from 'vitest';
import * as moves from './pair';

const flip = ({ mine, theirs }) => ({ mine: theirs, theirs: mine });
const nameOf = ({ mine = 'none', theirs = 'none' }) => `${mine}/${theirs}`;

function attempt(move, pair) {
  try {
    return move(pair);
  } catch {
    return pair;
  }
}

const reachable = new Map([[nameOf({}), {}]]);
for (const pair of reachable.values()) {
  for (const move of Object.values(moves)) {
    const next = attempt(move, pair);
    reachable.set(nameOf(next), next).set(nameOf(flip(next)), flip(next));
  }
}

it('reaches only pairs whose sides agree, unless one blocks', () => {
  const unordered = [...reachable.keys()].map((name) => name.split('/').sort().join('/'));
  expect(new Set(unordered)).toEqual(
    new Set([
      'none/none',
      'pending_in/pending_out',
      'accepted/accepted',
      'accepted/blocked',
      'blocked/none',
      'blocked/pending_out',
      'blocked/blocked',
    ]),
  );
});

it.each(Object.entries(moves))('can repeat %s to no further effect', (_, move) => {
  for (const pair of reachable.values()) {
    const once = attempt(move, pair);
    expect(attempt(move, once)).toEqual(once);
  }
});

it.each(Object.entries(moves))('cannot lift the block of another with %s', (_, move) => {
  const blocked = [...reachable.values()].filter(({ theirs }) => theirs === 'blocked');
  expect(blocked.map((pair) => attempt(move, pair).theirs)).toEqual(Array(4).fill('blocked'));
});
