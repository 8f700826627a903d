import { QueryObserver } from '@tanstack/react-query';
import { delay, noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createStore } from 'zustand';
import { createQueryClient, rereadOnWrite, retryOnReconnect } from './query-client';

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

test('a read that failed runs again when the server is back, and one that succeeded does not', async () => {
  const queryClient = createQueryClient();
  const connection = createStore(() => ({ status: 'offline' }));
  retryOnReconnect(queryClient, { connection });
  const observe = (name, queryFn) => {
    const observer = new QueryObserver(queryClient, { queryKey: [name], queryFn });
    observer.subscribe(noop);
    return () => observer.getCurrentResult();
  };
  const local = observe('local', () => connection.getState().status);
  const remote = observe('remote', () =>
    connection.getState().status === 'online' ? 'answer' : Promise.reject(new Error('Unreachable')),
  );
  await expect.poll(() => remote().isError).toBe(true);

  connection.setState({ status: 'online' });
  await expect.poll(() => remote().data).toBe('answer');
  expect(local().data).toBe('offline');
});
