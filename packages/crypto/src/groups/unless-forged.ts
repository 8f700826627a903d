import { CryptoError } from '../errors';

/** Any member can send bad bytes, so in a group they are passed over and never stop the reader. */
export async function unlessForged<Result>(
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof CryptoError) return undefined;
    throw error;
  }
}
