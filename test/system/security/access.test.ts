import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { expectBalancedBooks } from '../wallet/books';
import { tryAs } from './surface';
import { ROWS } from './table/rows';
import { startWorld } from './world';

const world = await startWorld();
const { actors, owner, server, surface } = world;

test('every route, socket request and frame has a row', () => {
  expect(uniq(ROWS.map(({ name }) => name)).sort()).toEqual([...surface.keys()].sort());
});

test.each(ROWS.map((row) => [row.name, row]))(
  '%s answers each role as its row says',
  async (name, { expected, input, read }) => {
    const outcomes = {};
    for (const role of Object.keys(expected)) {
      const { code, data } = await tryAs(world, actors[role], name, input(world, actors[role]));
      outcomes[role] = code ?? read(data);
    }
    expect(outcomes).toEqual(expected);
  },
);

test('of all that was accepted, nothing from the blocked user reached the owner', () => {
  const senders = owner.line.frames.map((frame) => frame.from ?? frame.data?.from);
  expect(senders).toContain(actors.member.userId);
  expect(senders).not.toContain(actors.blocked.userId);
  expect(senders).not.toContain(actors.stranger.userId);
});

test('no coin was made or lost', () => expectBalancedBooks(server));
