import { Refusal, type ErrorCode } from '@waxwing/shared/errors';
import type { Logger } from 'pino';
import type { z } from 'zod';

/** Enough to mend a request by, without echoing a hostile one at length. */
const MAX_FAULTS_TOLD = 5;
const MAX_MESSAGE_LENGTH = 500;

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  code: ErrorCode = 'BAD_REQUEST',
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const faults = result.error.issues
    .slice(0, MAX_FAULTS_TOLD)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new Refusal(code, { message: faults.join('; ').slice(0, MAX_MESSAGE_LENGTH) });
}

/** What a caller is told. An error that we did not expect goes to the log and no further. */
export function asRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: error }, 'failed to answer');
  return new Refusal('INTERNAL');
}
