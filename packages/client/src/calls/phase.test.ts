import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import { expect, test } from 'vitest';
import { advance, CONNECT_TIMEOUT_MS, ended, type Phase, type Situation } from './phase';

const alone: Situation = { now: 0, hasCompany: false, hasMedia: false, relay: 'reached' };
const answered = { ...alone, hasCompany: true };
const flowing = { ...answered, hasMedia: true };

const after = (...situations: Situation[]) =>
  situations.reduce<Phase>(advance, { status: 'outgoing' });

test('an unanswered call rings for exactly 45 seconds', () => {
  expect(after(alone, { ...alone, now: 44_999 }).status).toBe('ringing');
  expect(after(alone, { ...alone, now: 45_000 })).toEqual(ended('missed'));
});

test('an answer at the last moment counts', () => {
  expect(after(alone, { ...answered, now: RING_TIMEOUT_MS }).status).toBe('connecting');
});

test('the duration runs from the first media, across a reconnection', () => {
  const phase = after(
    answered,
    { ...flowing, now: 5 },
    { ...answered, now: 9 },
    { ...flowing, now: 20 },
  );
  expect(phase).toEqual({ status: 'connected', since: 5 });
});

test('an unreachable relay ends a new call at once, but gets time to return in an old one', () => {
  const cutOff: Situation = { ...answered, relay: 'unreachable' };
  expect(after(answered, cutOff)).toEqual(ended('noRelay'));
  expect(after(answered, flowing, cutOff, cutOff).status).toBe('reconnecting');
});

test.each([
  ['reached', 'lost'],
  ['silent', 'noRelay'],
] as const)('with the relay %s, a call that carries nothing ends as %s', (relay, reason) => {
  const overdue = { ...answered, relay, now: CONNECT_TIMEOUT_MS };
  expect(after(answered, overdue)).toEqual(ended(reason));
  expect(after(answered, flowing, answered, overdue)).toEqual(ended(reason));
});

test('nothing revives an ended call, or answers one for me', () => {
  expect(advance(ended('declined'), flowing)).toEqual(ended('declined'));
  expect(advance({ status: 'incoming', until: 1 }, flowing).status).toBe('incoming');
});
