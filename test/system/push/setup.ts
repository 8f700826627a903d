import { randomUUID } from 'node:crypto';
import type { ClientParts } from '@waxwing/client/parts';
import { createPhoneClient } from '@waxwing/client/push/phone-client';
import { LocalPush } from '@waxwing/dev/push/local-push';
import { LocalSystem } from '@waxwing/dev/push/local-system';
import { until } from '@waxwing/dev/until';
import { createI18n } from '@waxwing/mobile/i18n/create-i18n';
import { notificationWording } from '@waxwing/mobile/i18n/notification-wording';
import type { PushMessage } from '@waxwing/shared/push/message';
import type { PushToken } from '@waxwing/shared/push/token';
import { SECOND_MS } from '@waxwing/shared/time';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, expect } from 'vitest';
import { settled } from '../../support/groups';
import { befriend, createPeople, type Person } from '../../support/people';
import type { PhoneOptions } from '../../support/phone';
import { startTestServer, type TestServer } from '../../support/server';

const wording = notificationWording(createI18n('en').t);

/** All of a phone that is outside the app. */
class Handset {
  readonly system = new LocalSystem(() => true);
  readonly pushes: PushMessage[] = [];
  readonly denied = new Set<string>();
  /** Off, pushes are only listed, as for an app that its owner has force-quit. */
  isWakeable = true;
  private readonly name = randomUUID();
  push = new LocalPush(this.name);

  startClient = (parts: ClientParts) => {
    const { lifecycle, notifications, callDisplay } = this.system;
    const permissions = { request: (name: string) => Promise.resolve(!this.denied.has(name)) };
    const push = (this.push = new LocalPush(this.name));
    const outside = { push, lifecycle, notifications, callDisplay, permissions };
    return createPhoneClient({ ...parts, ...outside }, wording);
  };

  /** Each notification as its title and its lines. */
  shows(...expected: string[][]) {
    const listed = () => this.system.now.notes.map(({ title, lines }) => [title, ...lines]);
    return expect.poll(listed).toEqual(expected);
  }
}

export type Owner = Person & { phone: Handset };

export const chatWith = ({ userId }: Person) => ({ kind: 'direct', id: userId }) as const;

export async function say(from: Person, to: Person, text: string) {
  const id = await from.messenger.messages.sendText(chatWith(to), text);
  await settled(from, to.userId, id);
  return id;
}

const hasAckedAll = ({ db }: TestServer, { deviceId, nickname }: Person) =>
  until(`${nickname} has acked everything`, async () => {
    const behind = await db.execute(sql`
      SELECT FROM cursors JOIN streams ON id = stream_id WHERE device_id = ${deviceId} AND seq < head`);
    return behind.rowCount === 0;
  });

export const isAsleep = ({ phone, messenger }: Owner) =>
  !phone.system.now.isKeptRunning && messenger.connection.getState().status === 'offline';

export async function startPushTests(settings: Record<string, string> = {}) {
  const handsets = new Map<string, Handset>();
  function send({ address }: PushToken, message: PushMessage) {
    const handset = handsets.get(address);
    handset?.pushes.push(message);
    if (handset?.isWakeable) handset.push.fire(message);
    return Promise.resolve({ status: 'sent' } as const);
  }
  const server = await startTestServer({
    settings,
    parts: { pushGateways: { webPush: { send } } },
  });
  const people = createPeople(server);
  afterEach(async () => {
    handsets.clear();
    await people.close();
  });
  afterAll(() => server.close());

  async function withHandset(start: (options: PhoneOptions) => Promise<Person>): Promise<Owner> {
    const phone = new Handset();
    handsets.set(phone.push.address, phone);
    const person = await start({ startClient: phone.startClient });
    await until('the phone has registered', () => person.messenger.pushReach.getState().reachable);
    return Object.assign(person, { phone });
  }

  const signUp = (nickname: string, options?: PhoneOptions) =>
    withHandset((own) => people.signUp(nickname, { ...options, ...own }));

  return {
    server,
    signUp,
    link: (owner: Person, options?: PhoneOptions) =>
      withHandset((own) => people.link(owner, { ...options, ...own })),
    pair: async (optionsFor?: () => PhoneOptions) => {
      const both = await Promise.all([
        signUp('Ana', optionsFor?.()),
        signUp('Ben', optionsFor?.()),
      ]);
      await befriend(...both);
      return both;
    },
    acked: (person: Person) => hasAckedAll(server, person),
    lock: async (owner: Owner) => {
      await hasAckedAll(server, owner);
      owner.phone.system.setLocked(true);
      await until('the app sleeps', () => isAsleep(owner));
      owner.phone.pushes.length = 0;
    },
    /** Lets the server give up waiting for acks, and push whatever it is going to. */
    sweep: () => server.skip(5 * SECOND_MS),
  };
}
