import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import { button } from '../gestures';

const phones = await startPhones();

test('with reduced motion, a sheet is never seen on its way', async () => {
  const ana = await phones.signUp('Ana', { reducedMotion: 'reduce' });
  await button(ana, 'Start a chat').waitFor();
  const [places] = await Promise.all([
    ana.page.evaluate(async () => {
      const seen = [];
      while (seen.length < 20) {
        await new Promise(requestAnimationFrame);
        const top = document
          .querySelector('[role=dialog] [role=heading], [role=dialog] h1')
          ?.getBoundingClientRect().top;
        if (top !== undefined && top < innerHeight) seen.push(Math.round(top));
      }
      return seen;
    }),
    button(ana, 'Start a chat').click(),
  ]);
  expect(new Set(places).size).toBe(1);
});
