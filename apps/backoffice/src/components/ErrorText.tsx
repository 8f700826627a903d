import { Refusal, type ErrorCode } from '@waxwing/shared/errors';

/** Where the server's own line does not say what to do next. */
const ADVICE: Partial<Record<ErrorCode, string>> = {
  UNREACHABLE: 'Check your connection, and try again.',
  INTERNAL: 'Try again.',
  RATE_LIMITED: 'Wait a while, then try again.',
  CODE_USED: 'Start again for a new one.',
  CODE_EXPIRED: 'Start again for a new one.',
  TOO_MANY_GUESSES: 'Start again for a new one.',
  NOT_ENOUGH_COINS: 'The coins have been spent: first reverse what they were spent on.',
};

export function ErrorText({ error, id }: { error: Error | null; id?: string }) {
  if (!error) return null;
  return (
    <p id={id} role="alert" className="error">
      {error.message} {error instanceof Refusal && ADVICE[error.code]}
    </p>
  );
}
