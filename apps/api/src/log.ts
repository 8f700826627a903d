import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

/** Errors carry what they failed on (query parameters, recipients, headers), so only this is kept. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...describeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export const createLog = (level: LevelWithSilent, destination?: DestinationStream) =>
  pino({ level, serializers: { err: describeError } }, destination);
