const REASONS = {
  malformed: 'The bytes are not in the expected format.',
  'unknown-version': 'The format is of a version that this release cannot read.',
  'bad-key': 'A public key is not a usable one.',
  'bad-signature': 'A signature does not hold.',
  'bad-ciphertext': 'The ciphertext was altered, or was sealed under another key or context.',
  'unknown-prekey': 'The message names a prekey that this device does not hold.',
  'no-session': 'The message belongs to a session that this device does not hold.',
  'key-spent': 'The key of this message was used or discarded.',
  'too-far-ahead': 'The message skips more of its chain than is allowed.',
} as const;

export type FailureReason = keyof typeof REASONS;

/** A fault in what another party sent. Any other error is a fault of this device. */
export class CryptoError extends Error {
  override readonly name = 'CryptoError';

  constructor(
    readonly reason: FailureReason,
    options?: ErrorOptions,
  ) {
    super(REASONS[reason], options);
  }
}

/** For `.catch`, since each platform rejects bad input with an error of its own. */
export const failWith =
  (reason: FailureReason) =>
  (cause: unknown): never => {
    throw new CryptoError(reason, { cause });
  };
