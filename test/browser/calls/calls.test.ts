import { callSessions } from '@waxwing/api/db/schema/calls';
import { budgetFor } from '@waxwing/client/calls/budget';
import { expect, test } from 'vitest';
import { startPhones } from '../../support/browser';
import {
  allDecode,
  flowsOf,
  gatherGroup,
  captureCheaply,
  videoLimitsOf,
  SLOW_CAMERA,
} from '../../support/browser/calls';
import { befriend, type BrowserPerson } from '../../support/browser/people';
import { reviewScreen } from '../access';
import { button, choose, message, openChat, send, startChat, words } from '../gestures';

const phones = await startPhones({ flags: [SLOW_CAMERA] });
const [ana, ben] = await Promise.all([
  phones.signUp('Ana'),
  phones.signUp('Benedikta Oyelaran', {
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
  }),
]);
await befriend(ana, ben);
await startChat(ana, ben.nickname);

const toggle = ({ page }: BrowserPerson, name: string) => page.getByRole('switch', { name });
const tile = ({ page }: BrowserPerson, name: string) =>
  page.getByRole('group', { name, exact: true });

const deny = (person: BrowserPerson, parts: { camera?: boolean; microphone?: boolean }) =>
  person.run(({ platform }, denied) => platform.permissions.denied.setState(denied), parts);

test('acceptance 11: with the camera denied, video offers "Open settings" and places no call', async () => {
  await deny(ana, { camera: true });
  await button(ana, 'Video call').click();
  await button(ana, 'Open settings').waitFor();
  await ana.screenshot('call-permission');
  await choose(ana, 'Cancel');

  expect(await phones.server.db.$count(callSessions)).toBe(0);
  expect(await button(ben, 'Accept').count()).toBe(0);
  await deny(ana, { camera: false });
});

test('with the microphone denied, a voice call offers "Open settings" and is not placed', async () => {
  await deny(ana, { microphone: true });
  await button(ana, 'Voice call').click();
  await button(ana, 'Open settings').waitFor();
  await choose(ana, 'Cancel');

  expect(await phones.server.db.$count(callSessions)).toBe(0);
  await deny(ana, { microphone: false });
});

test('two people see and hear each other, and go on chatting meanwhile', async () => {
  await button(ana, 'Video call').click();
  await button(ben, 'Decline').waitFor();
  await reviewScreen(ana, 'call-ringing');
  await reviewScreen(ben, 'call-incoming');
  await button(ben, 'Decline').click();
  await words(ana, 'Your call was declined.').waitFor();
  await reviewScreen(ana, 'call-declined');

  await button(ana, 'Call again').click();
  await button(ben, 'Accept').click();
  await allDecode(ana, ben);
  await words(ana, /^Encrypted call · 0:(?!00)/).waitFor();
  await reviewScreen(ana, 'call-connected');

  await toggle(ana, 'Mute').click();
  await toggle(ana, 'Camera').click();
  await tile(ben, 'Ana').getByRole('img', { name: 'Microphone off' }).waitFor();
  await tile(ben, 'Ana').locator('video').waitFor({ state: 'detached' });
  await ben.screenshot('call-camera-off');
  await toggle(ana, 'Mute').click();
  await toggle(ana, 'Camera').click();
  await button(ana, 'Flip camera').click();
  await tile(ben, 'Ana').locator('video').waitFor();
  await allDecode(ana, ben);

  await button(ana, 'Minimise call').click();
  await send(ana, 'Here is the address');
  await reviewScreen(ana, 'call-bar');
  await button(ana, /^Return to call/).click();
  await button(ben, 'End').click();
  await message(ana, /^Outgoing video call · \d+:\d\d$/).waitFor();
  await ana.screenshot('call-lines');
  expect(await Promise.all([ana, ben].map(flowsOf))).toEqual([[], []]);
});

test('four people see and hear each other, one of them joining late', async () => {
  const [mei, papa] = await Promise.all([phones.signUp('Mei'), phones.signUp('Papa')]);
  await Promise.all([ana, ben, mei, papa].map(captureCheaply));
  for (const other of [mei, papa]) await befriend(ana, other);
  await gatherGroup(ana, [ben, mei, papa], 'Family');
  await Promise.all([openChat(ben, 'Family'), openChat(mei, 'Family')]);

  await button(mei, 'Video call').click();
  await words(ana, 'Mei is calling').waitFor();
  await ana.screenshot('call-group-incoming');
  await button(ben, 'Decline').click();
  await words(ben, '1 of 9 in the call').waitFor();
  await reviewScreen(ben, 'call-banner');
  await Promise.all([ana, papa].map((person) => button(person, 'Accept').click()));
  await button(ben, 'Join').click();

  await allDecode(ana, ben, mei, papa);
  await expect
    .poll(() => videoLimitsOf(mei))
    .toEqual(Array(3).fill(budgetFor(4).video.bitsPerSecond));
  await ana.page.getByRole('img', { name: 'Speaking' }).waitFor();
  await ana.screenshot('call-grid');

  await button(mei, 'End').click();
  await tile(ana, 'Mei').waitFor({ state: 'detached' });
  await ben.screenshot('call-grid-of-three');
});
