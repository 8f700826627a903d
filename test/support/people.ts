import { randomUUID } from 'node:crypto';
import type { Sql } from '@waxwing/client/parts';
import { signedIn, signUp } from '@waxwing/dev/accounts/sign-up';
import { memorySql } from '@waxwing/dev/stand-ins/memory-sql';
import { until } from '@waxwing/dev/until';
import type { ContactState } from '@waxwing/shared/contacts/contact';
import { Phone, type PhoneOptions } from './phone';
import type { TestServer } from './server';

type Server = Pick<TestServer, 'url' | 'inbox'>;
type PersonOptions = PhoneOptions & { address?: string };

/** Someone and their phone. Read `messenger` and `api` afresh after a restart. */
export class Person extends Phone {
  readonly address: string;

  constructor(
    private readonly server: Server,
    readonly nickname: string,
    { address = `${randomUUID()}@example.com`, ...options }: PersonOptions,
    sql: Sql,
  ) {
    super({ serverUrl: server.url, ...options }, sql);
    this.address = address;
  }

  get account() {
    return signedIn(this.client).account;
  }

  get identity() {
    return signedIn(this.client).session.installation.identity;
  }

  get userId() {
    return this.account.id;
  }

  get publicId() {
    return this.account.publicId;
  }

  get deviceId() {
    return this.identity.deviceId;
  }

  get messenger() {
    return signedIn(this.client).messenger;
  }

  get api() {
    return signedIn(this.client).session.api;
  }

  /** Goes only as far as a right code, for tests of what follows it. */
  async enterCode(address = this.address) {
    await this.client.requestCode(address);
    await this.client.verifyCode(address, this.server.inbox.codeFor(address) ?? '');
  }

  /** Goes all the way to connected, starting over if another device has the account. */
  async signIn() {
    const { address, nickname, server } = this;
    await signUp(this.client, { address, nickname, readCode: (to) => server.inbox.codeFor(to) });
    await this.connected();
  }

  /** On a second phone: goes as far as showing a link code, and answers with it. */
  async applyForLink() {
    await this.enterCode();
    await this.client.applyForLink('Tablet');
    const { state } = this;
    if (state.status !== 'applying') throw new Error(`The second phone is ${state.status}`);
    return state.application.code;
  }

  async enterLinkCode(code: string, { withHistory = true } = {}) {
    const { ownDevices } = this.messenger;
    await ownDevices.link(await ownDevices.findApplicant(code), { withHistory, ownName: 'Phone' });
  }

  async linked() {
    await until('the handover is done', () => this.state.status === 'signedIn');
    await this.connected();
  }

  connected() {
    const isOnline = () => this.messenger.connection.getState().status === 'online';
    return until(`${this.nickname} is connected`, isOnline);
  }

  sentAll() {
    const isEmpty = async () =>
      (await this.sql.query("SELECT key FROM records WHERE shelf LIKE 'outbox/%'", [])).length ===
      0;
    return until(`${this.nickname}'s outbox is empty`, isEmpty);
  }

  async reinstall() {
    await this.installAfresh();
    this.goOnline();
    await this.signIn();
  }

  /** Waits until this phone lists the other in that state, or with none, not at all. */
  sees(other: Person, state: ContactState | undefined) {
    return until(
      `${this.nickname} sees ${other.nickname} as ${state ?? 'a stranger'}`,
      async () => (await this.messenger.contacts.get(other.userId))?.state === state,
    );
  }
}

export const chatWith = ({ userId }: { userId: string }) =>
  ({ kind: 'direct', id: userId }) as const;

export async function befriend(asker: Person, asked: Person) {
  await asker.messenger.contacts.request(asked.publicId);
  await asked.sees(asker, 'pending_in');
  await asked.messenger.contacts.accept(asker.userId);
  await asker.sees(asked, 'accepted');
}

/** Call `close` before closing the server. */
export function createPeople(server: Server) {
  const everyone: Person[] = [];

  /** A fresh install, signed out. With another's `address`, it is their second phone. */
  async function install(nickname: string, options: PersonOptions = {}) {
    const person = new Person(server, nickname, options, options.sql ?? (await memorySql()));
    everyone.push(person);
    await person.started();
    return person;
  }

  async function signUp(nickname: string, options?: PersonOptions) {
    const person = await install(nickname, options);
    await person.signIn();
    return person;
  }

  /** Another device of the same account, linked by `owner` and connected. */
  async function link(
    owner: Person,
    { withHistory, ...options }: PhoneOptions & { withHistory?: boolean } = {},
  ) {
    const device = await install(owner.nickname, { ...options, address: owner.address });
    await owner.enterLinkCode(await device.applyForLink(), { withHistory });
    await device.linked();
    return device;
  }

  /** Signs all up, and makes the first a contact of each of the others. */
  async function contacts<Names extends string[]>(...nicknames: Names) {
    const people = await Promise.all(nicknames.map((nickname) => signUp(nickname)));
    const [first, ...others] = people;
    if (first) await Promise.all(others.map((other) => befriend(other, first)));
    return people as { [Index in keyof Names]: Person };
  }

  async function close() {
    await Promise.all(everyone.splice(0).map(({ client }) => client.close()));
  }

  return { install, signUp, link, contacts, close };
}
