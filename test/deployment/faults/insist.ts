import { isPassing } from '@waxwing/client/faults';
import { Refusal } from '@waxwing/shared/errors';
import { retry } from 'es-toolkit';

/** Tries for some three minutes, as a patient person would, unless the server says no for good. */
export const insist = <Result>(act: () => Promise<Result>) =>
  retry(act, {
    retries: 240,
    delay: (attempts) => Math.min(100 * 2 ** attempts, 750),
    shouldRetry: (error) => !(error instanceof Refusal) || isPassing(error),
  });
