import { expect, it } from 'vitest';
import { startPhones } from '../../support/browser';
import { befriend } from '../../support/browser/people';
import { controlsOf } from './controls';

const phones = await startPhones();

const LONG_NAME = 'Wolfeschlegelsteinha';

async function twoAtContacts() {
  const both = await Promise.all([
    phones.signUp(LONG_NAME, { colorScheme: 'dark' }),
    phones.signUp('Ben', { viewport: { width: 320, height: 568 } }),
  ]);
  const people = both.map((person) => ({ ...person, ...controlsOf(person) }));
  for (const { openTab } of people) await openTab('Contacts');
  return people;
}

const reviewBoth = (people, name) =>
  Promise.all(people.map(({ review }, index) => review(`${name}-${index}`)));

it('finds someone by ID, who declines once and then accepts', async () => {
  const [wolf, ben] = await twoAtContacts();
  await wolf.sees('No contacts yet');
  await reviewBoth([wolf, ben], 'contacts-empty');
  await wolf.press('Find someone by ID');
  await wolf.field('User ID').fill('nobody_here');
  await wolf.press('Search');
  await wolf.sees('No one with that ID');

  await wolf.field('User ID').fill(` @${ben.publicId.toUpperCase()}`);
  await wolf.press('Search');
  await wolf.sees('Send request');
  await wolf.review('add-contact');
  await wolf.press('Send request');
  await ben.sees(LONG_NAME);
  await reviewBoth([wolf, ben], 'contact-request');
  await ben.press('Decline');

  await wolf.press('Send request');
  await ben.press('Accept');
  await ben.sees('My contacts');
  await wolf.press('Message');
  await wolf.field('Message').waitFor();

  await ben.goOffline();
  await ben.sees('Waiting for a connection');
  await ben.sees(LONG_NAME);
  await ben.review('contacts-offline');
});

it('shows both the same safety code, then blocks, unblocks and removes', async () => {
  const [wolf, ben] = await twoAtContacts();
  await befriend(wolf, ben);
  await wolf.press(/^Ben/);
  await ben.press(/^Wolf/);
  await reviewBoth([wolf, ben], 'contact');

  const codes = [];
  for (const person of [wolf, ben]) {
    await person.press(/^Safety code/);
    await person.sees(/^\d{5}\s/);
    codes.push((await person.shown(/^\d{5}\s/).allTextContents()).join('').replace(/\s/g, ''));
  }
  await reviewBoth([wolf, ben], 'safety-code');
  expect(codes[0]).toMatch(/^\d{60}$/);
  expect(codes[1]).toBe(codes[0]);

  await wolf.press('Back');
  await wolf.press('Block this person');
  await wolf.press('Block');
  await wolf.sees('Unblock');
  await wolf.press('Back');
  await wolf.sees('No contacts yet');
  await wolf.openTab('Me');
  await wolf.press('Settings');
  await wolf.press('Blocked people');
  await wolf.sees(ben.publicId);
  await wolf.review('blocked');
  await wolf.press('Unblock');
  await wolf.sees('Nobody is blocked');

  await ben.press('Back');
  await ben.press('Remove contact');
  await ben.press('Remove');
  await ben.sees('Send request');
  await expect
    .poll(() => wolf.run((phone) => phone.signedIn().messenger.contacts.list()))
    .toEqual([]);
});
