import { callSessions } from '@waxwing/api/db/schema/calls';
import type { EndReason, Phase } from '@waxwing/client/calls/phase';
import { groupChat } from '@waxwing/client/groups/shelves';
import type { CallKind } from '@waxwing/shared/calls/session';
import { invariant } from 'es-toolkit';
import { afterAll, afterEach, expect } from 'vitest';
import { Wiretap } from '../../support/group-wiretap';
import { linesIn, makeGroup } from '../../support/groups';
import { befriend, createPeople, type Person } from '../../support/people';
import { ScriptedMedia } from '../../support/scripted-media';
import { startTestServer } from '../../support/server';

export const TURN_SECRET = 'a secret that the server shares with its relay';

export type Talker = Person & { media: ScriptedMedia; tap: Wiretap };

export async function startCallTests(settings: Record<string, string> = {}) {
  const server = await startTestServer({
    settings: { TURN_URLS: 'turn:relay.invalid:3478', TURN_SECRET, ...settings },
  });
  const people = createPeople(server);

  afterEach(async () => {
    await people.close();
    await server.db.delete(callSessions);
  });
  afterAll(() => server.close());

  async function signUp(nickname: string): Promise<Talker> {
    const [media, tap] = [new ScriptedMedia(), new Wiretap(server)];
    const { openSocket } = await tap.open();
    return Object.assign(await people.signUp(nickname, { openSocket, callMedia: media }), {
      media,
      tap,
    });
  }

  /** The first is a contact of each of the others. */
  async function contacts<Names extends string[]>(...nicknames: Names) {
    const cast = await Promise.all(nicknames.map(signUp));
    const [first, ...others] = cast;
    if (first) await Promise.all(others.map((other) => befriend(other, first)));
    return cast as { [Index in keyof Names]: Talker };
  }

  /** Ben and Cleo are strangers to each other. */
  async function family() {
    const [ana, ben, cleo] = await contacts('Ana', 'Ben', 'Cleo');
    const id = await makeGroup(ana, [ben, cleo]);
    const call = (starter: Talker) => starter.messenger.calls.start(groupChat(id), 'video');
    async function gather() {
      await call(ana);
      await pickUp(ben, cleo);
      await meshed(ana, ben, cleo);
    }
    return { ana, ben, cleo, id, call, gather };
  }

  return { server, people, signUp, contacts, family };
}

export async function bannerOf({ messenger: { calls } }: Person, groupId: string) {
  await expect.poll(() => calls.liveIn(groupId)).toBeDefined();
  const live = await calls.liveIn(groupId);
  invariant(live, 'The call is over.');
  return { callId: live.id, join: () => calls.join(live), size: () => calls.sizeOf(live) };
}

/** The phone knows of the group's call, has asked the server about it, and does not ring. */
export async function staysSilent(person: Person, groupId: string) {
  await bannerOf(person, groupId);
  await person.messenger.calls.refresh();
  expect(callOf(person)).toBeUndefined();
}

export const callOf = ({ messenger }: Person) => messenger.calls.current.getState();

export const dial = (from: Person, to: Person, kind: CallKind = 'voice') =>
  from.messenger.calls.start({ kind: 'direct', id: to.userId }, kind);

export async function allAre(status: Phase['status'], ...people: Person[]) {
  for (const person of people) {
    await expect
      .poll(() => callOf(person)?.phase, { message: person.nickname })
      .toMatchObject({ status });
  }
}

export async function endsAs(reason: EndReason, ...people: Person[]) {
  for (const person of people) {
    await expect
      .poll(() => callOf(person)?.phase, { message: person.nickname })
      .toEqual({ status: 'ended', reason });
  }
}

export async function pickUp(...people: Person[]) {
  await allAre('incoming', ...people);
  await Promise.all(people.map(({ messenger }) => messenger.calls.accept()));
}

export async function talk(from: Person, to: Person, kind?: CallKind) {
  await dial(from, to, kind);
  await pickUp(to);
  await allAre('connected', from, to);
}

/** Waits until each is connected to each of the others, and to nobody else. */
export async function meshed(...people: Person[]) {
  for (const person of people) {
    await expect
      .poll(() => callOf(person)?.others.map(({ connected }) => connected))
      .toEqual(Array(people.length - 1).fill(true));
  }
}

export const callLinesIn = async (person: Person, chatId: string) =>
  (await linesIn(person, chatId)).filter(({ kind }) => kind === 'call');

/** Every status that the phone shows from now on. */
export function watchStatuses({ messenger }: Person) {
  const seen = new Set<string>();
  messenger.calls.current.subscribe((call) => call && seen.add(call.phase.status));
  return seen;
}
