import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rangeOfNextShare } from './bag';
import { MAX_BAG_COINS, MAX_BAG_SHARES } from './limits';

test.each([
  [10, 3, { least: 1, most: 5 }],
  [100, 4, { least: 1, most: 49 }],
  [3, 3, { least: 1, most: 1 }],
  [7, 1, { least: 7, most: 7 }],
])('the next of %i coins in %i shares is within %o', (coins, shares, range) => {
  expect(rangeOfNextShare(coins, shares)).toEqual(range);
});

test('whatever is drawn, every share has a coin and the last leaves none', () => {
  const lucks = fc.array(fc.constantFrom(0, 0.3, 1), {
    minLength: 1,
    maxLength: MAX_BAG_SHARES,
    size: 'max',
  });
  const property = fc.property(lucks, fc.nat(MAX_BAG_COINS), (draws, spareCoins) => {
    let coins = draws.length + spareCoins;
    for (const [taken, luck] of draws.entries()) {
      const { least, most } = rangeOfNextShare(coins, draws.length - taken);
      expect(1 <= least && least <= most).toBe(true);
      coins -= least + Math.round(luck * (most - least));
    }
    expect(coins).toBe(0);
  });
  fc.assert(property, { seed: 8 });
});
