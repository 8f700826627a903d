import { mapValues } from 'es-toolkit';
import type { Actor, World } from '../world';

/**
 * One attempt, and its outcome for each role: a refusal's code, or what `read` makes of the answer.
 * All rows share one world, so their order matters.
 */
export const row = (
  name: string,
  expected: ReturnType<typeof users>,
  input: (world: World, me: Actor) => object = () => ({}),
  read: (answer: never) => string | undefined = () => 'ok',
) => ({ name, expected, input, read });

export const users = (outcome: string) => ({
  nobody: 'UNAUTHORIZED',
  operator: 'UNAUTHORIZED',
  stranger: outcome,
  blocked: outcome,
  removed: outcome,
  member: outcome,
  admin: outcome,
});

export const everyone = (outcome: string) => mapValues(users(outcome), () => outcome);

export const operators = (outcome: string) => ({ ...everyone('UNAUTHORIZED'), operator: outcome });

export const members = (outcome: string, others = 'NOT_A_MEMBER') => ({
  ...users(others),
  member: outcome,
  admin: outcome,
});

export const ADMINS = { ...members('ok'), member: 'ADMINS_ONLY' };

export const EVER_MEMBERS = { ...members('ok'), removed: 'ok' };

/** To someone blocked, all looks as it did before. */
export const CONTACTS = { ...members('ok', 'NOT_A_CONTACT'), blocked: 'ok' };
