import { requestJoin } from '@waxwing/api/groups/joining';
import { groupChat } from '@waxwing/client/groups/shelves';
import { STEP_INTERVAL_MS } from '@waxwing/shared/groups/limits';
import { countBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { makeApplicants, queueCrowd } from '../../support/group-crowd';
import {
  allSee,
  joinByLink,
  linesIn,
  makeGroup,
  post,
  seatOf,
  textsIn,
} from '../../support/groups';
import { befriend } from '../../support/people';
import { codeOf, startGroupTests } from './setup';

const { server, cast, logOf } = await startGroupTests('Ana', 'Ben', 'Cleo', 'Dev');
const [ana, ben, cleo, dev] = cast;
await befriend(ben, dev);
const { groups } = ana.messenger;

async function openGroup(members = [], settings = {}) {
  const groupId = await makeGroup(ana, members);
  await groups.changeSettings(groupId, settings);
  return { groupId, link: await groups.links.create(groupId) };
}

const waitOf = async (person, groupId) =>
  (await person.messenger.groups.joining.pending()).find((join) => join.groupId === groupId)?.state;

describe('an invite link', () => {
  it('shows a preview, lets its holder in, and never reaches the server', async () => {
    const { groupId, link } = await openGroup([ben]);
    await post(ben, groupId, 'before');
    const { joining } = cleo.messenger.groups;
    expect(await joining.preview(`Come along: ${link}`)).toEqual({
      groupId,
      name: 'Birders',
      memberCount: 2,
      full: false,
      approveJoins: false,
    });

    await joinByLink(cleo, link);
    await post(cleo, groupId, 'hello');

    await expect.poll(() => textsIn(ben, groupId)).toEqual(['before', 'hello']);
    expect(await textsIn(cleo, groupId)).toEqual(['hello']);
    const seatIds = [await seatOf(cleo, groupId)];
    expect(await linesIn(cleo, groupId)).toEqual([{ kind: 'joined', seatIds, count: 1 }]);
    expect(await waitOf(cleo, groupId)).toBeUndefined();
    expect(await joining.join(link)).toEqual({ groupId, state: 'member' });
    const secret = Buffer.from(link.split('/').at(-1), 'base64url').subarray(-32);
    expect(JSON.stringify([ana.tap.asked, cleo.tap.asked])).not.toContain(
      secret.toString('base64'),
    );
  });

  it('works while every admin is offline, by a step of an ordinary member', async () => {
    const { groupId, link } = await openGroup([ben]);
    await groups.describe(groupId, 'Garden birds only');
    ana.goOffline();
    await joinByLink(cleo, link);
    expect((await logOf(groupId)).at(-1)).toBe('step');
    await allSee([cleo], groupId, { description: 'Garden birds only' });
  });

  it('works with nobody online, and the description follows when an admin returns', async () => {
    const { groupId, link } = await openGroup();
    await groups.describe(groupId, 'Garden birds only');
    ana.goOffline();

    await Promise.all([joinByLink(cleo, link), joinByLink(dev, link)]);
    await post(cleo, groupId, 'anyone here?');
    expect((await logOf(groupId)).at(-1)).toBe('rekey');

    ana.goOnline();
    await expect.poll(() => textsIn(ana, groupId)).toEqual(['anyone here?']);
    await allSee([ana, cleo, dev], groupId, { description: 'Garden birds only', memberCount: 3 });
  });

  it('stops working once revoked or reset, also for those who already asked', async () => {
    const { groupId, link } = await openGroup([], { approveJoins: true });
    await cleo.messenger.groups.joining.join(link);

    const fresh = await groups.links.reset(groupId);

    await expect.poll(() => waitOf(cleo, groupId)).toBe('declined');
    expect(await codeOf(dev.messenger.groups.joining.join(link))).toBe('LINK_REVOKED');
    const links = await groups.links.list(groupId);
    expect(links).toMatchObject([{ url: fresh }]);
    await groups.links.revoke(groupId, [links[0].key]);
    expect(await codeOf(dev.messenger.groups.joining.preview(fresh))).toBe('LINK_REVOKED');
  });

  it('lets back someone who left, to read only what follows their return', async () => {
    const { groupId, link } = await openGroup([ben]);
    await post(ana, groupId, 'first stay');
    await ben.messenger.groups.leave(groupId);
    await post(ana, groupId, 'while away');
    await joinByLink(ben, link);
    await post(ana, groupId, 'second stay');
    await expect.poll(() => textsIn(ben, groupId)).toEqual(['first stay', 'second stay']);
  });
});

describe('"Approve joins"', () => {
  it('keeps people waiting until an admin approves or declines them', async () => {
    const { groupId, link } = await openGroup([ben], { approveJoins: true });
    const news = [];
    const unwatch = groups.requests.watch((id) => news.push(id));
    for (const person of [cleo, dev]) await person.messenger.groups.joining.join(link);
    expect(await waitOf(cleo, groupId)).toBe('awaiting-approval');
    expect(await codeOf(ben.messenger.groups.requests.list(groupId))).toBe('ADMINS_ONLY');
    await expect.poll(() => news).toEqual([groupId, groupId]);
    unwatch();

    const { requests, total } = await groups.requests.list(groupId);
    expect([total, ...requests.map(({ nickname }) => nickname)]).toEqual([2, 'Cleo', 'Dev']);
    await groups.requests.approve(groupId, [requests[0].seatId]);
    await groups.requests.decline(groupId, [requests[1].seatId]);

    await allSee([cleo], groupId, { state: 'active', memberCount: 3 });
    await expect.poll(() => waitOf(dev, groupId)).toBe('declined');
    expect(await dev.messenger.groups.get(groupId)).toBeUndefined();
  });

  it('holds the contacts that a member adds, and approves all at once', async () => {
    const { groupId, link } = await openGroup([ben], { approveJoins: true });
    await allSee([ben], groupId, { approveJoins: true });
    const added = await ben.messenger.groups.add(groupId, [dev.userId]);
    await cleo.messenger.groups.joining.join(link);
    expect(added).toEqual({ awaitingApproval: true, refused: [] });
    await allSee([ana], groupId, { memberCount: 2 });

    await groups.requests.approveAll(groupId);

    await allSee(cast, groupId, { state: 'active', memberCount: 4 });
    expect((await groups.requests.list(groupId)).total).toBe(0);
  });

  it('forgets a withdrawn request, and lets the rest in when it is turned off', async () => {
    const { groupId, link } = await openGroup([], { approveJoins: true });
    for (const person of [cleo, dev]) await person.messenger.groups.joining.join(link);
    await dev.messenger.groups.joining.withdraw(groupId);
    await groups.changeSettings(groupId, { approveJoins: false });
    await allSee([ana, cleo], groupId, { state: 'active', memberCount: 2 });
    expect(await waitOf(dev, groupId)).toBeUndefined();
  });
});

describe('a full group', () => {
  it('takes exactly as many racing joins as it has room for, in one or two steps', async () => {
    const groupId = await groups.create('Small', 6);
    const link = await groups.links.create(groupId);
    const racers = await makeApplicants(server, link, 30);
    const ask = (racer) => codeOf(requestJoin(server.context, racer, { groupId, ...racer }));

    const answers = await Promise.all(racers.map(ask));
    expect(countBy(answers, String)).toEqual({ accepted: 5, FULL: 25 });

    await server.skip(STEP_INTERVAL_MS);
    expect(await Promise.all(racers.map(ask))).toEqual(answers);
    await allSee([ana], groupId, { memberCount: 6 });
    expect(await codeOf(cleo.messenger.groups.joining.join(link))).toBe('FULL');
    const { refused } = await groups.add(groupId, [ben.userId]);
    expect(refused).toMatchObject([{ refusal: { code: 'FULL' } }]);
  });

  it('approves as many as fit, and keeps the rest on the list', async () => {
    const groupId = await groups.create('Small', 3);
    await groups.changeSettings(groupId, { approveJoins: true });
    await queueCrowd(server, await groups.links.create(groupId), 5);
    expect(await codeOf(groups.requests.approveAll(groupId))).toBe('FULL');
    await allSee([ana], groupId, { memberCount: 3 });
    expect((await groups.requests.list(groupId)).total).toBe(3);
  });
});

it('shows a newcomer the post of a sender whose roster was stale', async () => {
  const groupId = await makeGroup(ana, [ben]);
  const withheld = [];
  ben.tap.alter = (frame) => (frame.stream === groupId ? (withheld.push(frame), []) : frame);
  await groups.add(groupId, [cleo.userId]);

  for (const text of ['one', 'two'])
    await ben.messenger.messages.sendText(groupChat(groupId), text);
  await expect.poll(() => ben.tap.heard).toContain('STALE_KEY');
  ben.tap.reset();
  ben.tap.sendAsServer(withheld);

  await expect.poll(() => textsIn(cleo, groupId)).toEqual(['one', 'two']);
});
