import { startPhones } from '../support/browser';
import { befriend } from '../support/browser/people';
import { startChat } from './gestures';

export const NARROW = { viewport: { width: 320, height: 568 } };
export const WIDE_AND_DARK = {
  viewport: { width: 430, height: 900 },
  colorScheme: 'dark',
} as const;

/** Two contacts, on a small light phone and a large dark one, each with their chat open. */
export async function startChattingPair() {
  const phones = await startPhones();
  const [ana, ben] = await Promise.all([
    phones.signUp('Ana', NARROW),
    phones.signUp('Ben', WIDE_AND_DARK),
  ]);
  await befriend(ana, ben);
  await Promise.all([startChat(ana, 'Ben'), startChat(ben, 'Ana')]);
  return { phones, ana, ben };
}
