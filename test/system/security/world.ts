import { randomBytes, randomUUID } from 'node:crypto';
import { createHttp } from '@waxwing/client/api/http';
import { draftFounding } from '@waxwing/crypto/groups/founding';
import { nodePrimitives } from '@waxwing/dev/stand-ins/node-parts';
import { createLocalAppStore } from '@waxwing/dev/stores/local-app-store';
import { getDeviceLists } from '@waxwing/shared/accounts/endpoints';
import type { Admission } from '@waxwing/shared/calls/session';
import { beginUpload, uploadPart } from '@waxwing/shared/media/endpoints';
import {
  requestOperatorCode,
  startOperatorSession,
} from '@waxwing/shared/support/operator-endpoints';
import { sendBag } from '@waxwing/shared/wallet/endpoints';
import { pick } from 'es-toolkit';
import { afterAll } from 'vitest';
import { allSee, makeGroup, seatOf } from '../../support/groups';
import { createPeople, type Person } from '../../support/people';
import { openRawSocket } from '../../support/raw-socket';
import { startTestServer, type TestServer } from '../../support/server';
import { giveCoins } from '../../support/wallet';
import { modifiedApp, type Tapped } from '../groups/setup';
import { surfaceOf, tryAs, type Asker } from './surface';

export type World = Awaited<ReturnType<typeof startWorld>>;
export type Actor = Awaited<ReturnType<typeof asActor>> & Asker;

const OPERATOR = 'operator@waxwing.test';

export const junk = (byteCount: number) => randomBytes(byteCount).toString('base64');
export const newLeg = () => ({ id: randomUUID(), card: { key: junk(32), signature: junk(64) } });

async function signOperatorIn(server: TestServer, { network }: Person) {
  const http = createHttp({ serverUrl: server.url, network });
  await http.send(requestOperatorCode, { address: OPERATOR });
  const code = server.inbox.codeFor(OPERATOR) ?? '';
  return http.send(startOperatorSession, { address: OPERATOR, code });
}

async function castRoles(people: ReturnType<typeof createPeople>) {
  const [[owner, blocked, removed, member, admin], stranger] = await Promise.all([
    people.contacts('Olga', 'Blocked', 'Removed', 'Member', 'Admin'),
    people.signUp('Stranger'),
  ]);
  const { groups, contacts } = owner.messenger;
  const groupId = await makeGroup(owner, [removed, member, admin]);
  await groups.appointAdmin(groupId, await seatOf(admin, groupId));
  await groups.remove(groupId, [await seatOf(removed, groupId)]);
  await groups.links.create(groupId);
  await groups.changeSettings(groupId, { protection: true, anonymousAllowed: true });
  await allSee([member, admin], groupId, { protection: true, anonymousAllowed: true });
  await contacts.remove(removed.userId);
  await contacts.block(blocked.userId);
  return { groupId, cast: { owner, stranger, blocked, removed, member, admin } };
}

async function makeBelongings({ api, messenger, userId }: Person, groupId: string) {
  const attachmentId = randomUUID();
  await api.call(beginUpload, { id: attachmentId, conversationId: groupId, partCount: 1 });
  await api.call(uploadPart, { id: attachmentId, position: 0, bytes: Uint8Array.of(1) });
  const bag = { orderId: randomUUID(), groupId, totalCoins: 3, shares: 3 };
  return {
    attachmentId,
    bagId: (await api.call(sendBag, bag)).id,
    list: (await api.call(getDeviceLists, { userId })).lists[0],
    link: (await messenger.groups.links.list(groupId))[0]?.key ?? '',
    alias: (await messenger.groups.myAlias(groupId)).alias,
  };
}

/** Those who have no seat use the member's, as if they had got hold of its keys. */
async function asActor(person: Person, seated: Person, groupId: string) {
  const app = await modifiedApp(seated as Tapped, groupId);
  return {
    ...pick(person.account, ['publicId']),
    ...pick(person.identity, ['userId', 'deviceId']),
    address: person.address,
    token: await person.api.accessToken(),
    seatId: app.seat.id,
    keyId: app.roster.key.id,
    moderation: await app.signEntry({ type: 'deletePost', postId: randomUUID() }),
  };
}

/**
 * An owner with a protected group, a lucky bag, an attachment and a ringing call, and one actor in
 * each standing towards her. Their apps are closed and the clock has stopped, so nothing else acts.
 */
export async function startWorld() {
  const time = { now: Date.now };
  const server = await startTestServer({
    settings: { OPERATOR_EMAILS: OPERATOR },
    parts: { clock: () => time.now(), appStore: (await createLocalAppStore()).verifier },
  });
  afterAll(() => server.close());
  const people = createPeople(server);
  const { groupId, cast } = await castRoles(people);
  const { owner, admin, member } = cast;
  const operator = await signOperatorIn(server, owner);
  const users = {} as Record<keyof typeof cast, Actor>;
  for (const [role, person] of Object.entries(cast)) {
    await giveCoins(server, person, 1000);
    const seated = [owner, admin].includes(person) ? person : member;
    users[role as keyof typeof cast] = await asActor(person, seated, groupId);
  }
  const belongings = await makeBelongings(owner, groupId);
  await people.close();

  const now = Date.now();
  time.now = () => now;
  for (const user of Object.values(users)) user.line = await openRawSocket(server, user.token);
  const world = { server, surface: surfaceOf(server), owner: users.owner, groupId, now };
  const call = { chat: { kind: 'group', id: groupId }, kind: 'voice', leg: newLeg() };
  const { view } = (await tryAs(world, users.owner, 'call.place', call)).data as Admission;
  return {
    ...world,
    ...belongings,
    actors: { ...users, operator, nobody: {} },
    callId: view.id,
    legId: call.leg.id,
    founding: (await draftFounding(nodePrimitives, { name: 'Other', memberCap: 2 })).submission,
  };
}
