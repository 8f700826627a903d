import { expect, test, vi } from 'vitest';
import { expectBalancedBooks } from '../wallet/books';
import { mutationsOf } from './mutations';
import { tryAs } from './surface';
import { ROWS } from './table/rows';
import { startWorld } from './world';

const world = await startWorld();
const { actors, server } = world;

// Or most mutations would be refused unread.
vi.spyOn(server.context.limiter, 'spend').mockResolvedValue();

test.each(ROWS.map((row, seed) => [row.name, row, seed]))(
  '%s answers every mutation of its input without failing',
  async (name, { expected, input }, seed) => {
    const actor = expected.operator === 'UNAUTHORIZED' ? actors.admin : actors.operator;
    const failures = [];
    for (const mutation of mutationsOf(input(world, actor), seed)) {
      const { code } = await tryAs(world, actor, name, mutation);
      if (code === 'INTERNAL') failures.push(mutation);
    }
    expect(failures).toEqual([]);
  },
);

test('what was accepted breaks no timed job, no prototype and no balance', async () => {
  await server.skip(0);
  expect(server.log()).not.toContain('"level":50');
  expect({}).not.toHaveProperty('polluted');
  await expectBalancedBooks(server);
});
