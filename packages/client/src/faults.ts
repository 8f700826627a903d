import { CryptoError } from '@waxwing/crypto/errors';
import { isRefusal, Refusal } from '@waxwing/shared/errors';
import { StorageError } from './store/records';

/** Whether the same work may well succeed later. */
export const isPassing = (error: unknown) =>
  error instanceof StorageError ||
  isRefusal(error, 'UNREACHABLE', 'INTERNAL', 'RATE_LIMITED', 'UNAUTHORIZED', 'ACCOUNT_SUSPENDED');

/** For a failure that nobody is waiting on. The network and other people's bytes are no news. */
export function reportFault(error: unknown) {
  if (!(error instanceof Refusal || error instanceof CryptoError)) console.error(error);
}
