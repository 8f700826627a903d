import { retry } from 'es-toolkit';

/** Waits, for some 45 seconds at most. Unlike `expect.poll`, it works outside a test. */
export const until = (what: string, check: () => unknown) =>
  retry(
    async () => {
      if (!(await check())) throw new Error(`Gave up waiting until ${what}.`);
    },
    { retries: 460, delay: (attempts) => Math.min(5 * (attempts + 1), 100) },
  );
