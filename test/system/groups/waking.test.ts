import { expect, test } from 'vitest';
import { allSee, makeGroup, post } from '../../support/groups';
import { startPushTests } from '../push/setup';

const { pair, link, lock, sweep } = await startPushTests();

const alertsTo = ({ phone }) => phone.pushes.filter(({ type }) => type === 'alert');

test("an anonymous post alerts the others, and none of its author's devices", async () => {
  const [ana, ben] = await pair();
  const tablet = await link(ana);
  const groupId = await makeGroup(ana, [ben]);
  await ana.messenger.groups.changeSettings(groupId, { anonymousAllowed: true });
  await allSee([tablet, ben], groupId, { state: 'active', anonymousAllowed: true });
  await Promise.all([tablet, ben].map(lock));

  await post(ana, groupId, 'psst', { anonymous: true });
  await sweep();

  await expect.poll(() => alertsTo(ben)).toHaveLength(1);
  expect(alertsTo(tablet)).toEqual([]);
  await tablet.phone.shows();
});
