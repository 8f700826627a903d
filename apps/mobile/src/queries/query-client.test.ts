import { QueryObserver } from '@tanstack/react-query';
import { delay, noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createQueryClient, rereadOnWrite } from './query-client';

function watchCounter() {
  const queryClient = createQueryClient();
  const counter = { value: 0, reads: 0 };
  let announce;
  rereadOnWrite(queryClient, {
    watch(listener) {
      announce = listener;
      return noop;
    },
  });
  const observer = new QueryObserver(queryClient, {
    queryKey: ['counter'],
    meta: { shelfNames: ['counter'] },
    async queryFn() {
      const { value } = counter;
      counter.reads += 1;
      await delay(1);
      return value;
    },
  });
  observer.subscribe(noop);
  return {
    counter,
    shown: () => observer.getCurrentResult().data,
    write(value) {
      counter.value = value;
      announce(['counter']);
    },
  };
}

test('a write during the first read is not missed', async () => {
  const { write, shown } = watchCounter();
  write(1);
  await expect.poll(shown).toBe(1);
});

test('a burst of writes costs a few reads and ends on the last value', async () => {
  const { write, shown, counter } = watchCounter();
  for (let value = 1; value <= 500; value++) write(value);
  await expect.poll(shown).toBe(500);
  expect(counter.reads).toBeLessThanOrEqual(3);
});
