import { until } from '@waxwing/dev/until';
import { expect, test } from 'vitest';
import { allSee, joinByLink, makeGroup } from '../../support/groups';
import { button, words } from '../gestures';
import { checkbox, goToInfo, GROUP, row, startCast } from './steps';

const { phones, people } = await startCast();
const [ana, olga, max] = await Promise.all([
  phones.signUp('Ana'),
  people.signUp('Olga'),
  people.signUp('Max'),
]);
const { groups } = olga.messenger;
const groupId = await makeGroup(olga, [], GROUP);
const link = await groups.links.create(groupId);
await joinByLink(max, link);
await ana.run(({ signedIn }, url) => signedIn().messenger.groups.joining.join(url), link);
await allSee([olga], groupId, { memberCount: 3 });
const { members } = await groups.members.page(groupId, { search: 'Ana' });
const [{ seatId }] = members;
await groups.appointAdmin(groupId, seatId);
await until('Ana is an admin', () =>
  ana.run(
    async ({ signedIn }, id) => (await signedIn().messenger.groups.get(id))?.myRole === 'admin',
    groupId,
  ),
);

test('an admin can select a member for removal, but not the owner', async () => {
  await goToInfo(ana, 'Members');
  await button(ana, 'Select').click();
  expect(await checkbox(ana, 'Max').isDisabled()).toBe(false);
  expect(await checkbox(ana, 'Olga').isDisabled()).toBe(true);
});

test("the owner's card offers an admin no controls", async () => {
  await goToInfo(ana, 'Members', 'Olga');
  await button(ana, 'Report').waitFor();
  expect(await button(ana, /^(Mute|Remove) member/).count()).toBe(0);
});

test('a screen for admins closes on someone who is dismissed while looking at it', async () => {
  await goToInfo(ana, 'Invite link');
  await row(ana, 'Reset').waitFor();
  await groups.demoteAdmin(groupId, seatId);
  await expect.poll(() => row(ana, 'Reset').count()).toBe(0);
  await words(ana, /admin/).waitFor();
});
