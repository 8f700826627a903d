import { envelopes } from '@waxwing/api/db/schema/relay';
import type { Messenger } from '@waxwing/client/messenger';
import { until } from '@waxwing/dev/until';
import { getPrekeyStock } from '@waxwing/shared/direct/endpoints';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, expect } from 'vitest';
import { befriend, createPeople, type Person } from '../../support/people';
import { startTestServer } from '../../support/server';
import { Wire } from './wire';

/** One device's view of its chat with an account. */
export function chatOf(device: { messenger: Messenger }, { userId }: { userId: string }) {
  const ref = { kind: 'direct', id: userId } as const;
  const messages = async () => (await device.messenger.messages.page(userId)).reverse();
  const find = async (id: string) => (await messages()).find((message) => message.id === id);
  const lines = async () =>
    (await messages()).map(({ content }) => {
      if (content.type === 'text') return content.body;
      return `(${content.type === 'system' ? content.line.kind : content.type})`;
    });

  return {
    ref,
    find,
    lines,
    say: (text: string) => device.messenger.messages.sendText(ref, text),
    shows: (...expected: string[]) => expect.poll(lines).toEqual(expected),
    marks: (id: string, status: string) => expect.poll(() => find(id)).toMatchObject({ status }),
  };
}

const stocked = ({ api }: Pick<Person, 'api'>) =>
  until('prekeys are uploaded', async () => (await api.call(getPrekeyStock, {})).signedId > 0);

/** A server for the calling test file, and people who last for one test. */
export async function startChats() {
  const server = await startTestServer();
  const people = createPeople(server);
  afterEach(people.close);
  afterAll(() => server.close());

  async function signUp(nickname: string) {
    const wire = new Wire();
    const person = await people.signUp(nickname, { openSocket: wire.openSocket });
    await stocked(person);
    return Object.assign(person, { wire });
  }

  /** Another device of theirs, which gets none of the history. */
  async function addTablet(owner: Person) {
    const wire = new Wire();
    const tablet = await people.link(owner, { openSocket: wire.openSocket, withHistory: false });
    await until('the handover is over', async () => !(await owner.messenger.ownDevices.handover()));
    await until('the tablet has its name', async () =>
      (await tablet.messenger.ownDevices.list()).every(({ name }) => name),
    );
    return Object.assign(tablet, { wire });
  }

  async function pair() {
    const [ana, ben] = await Promise.all([signUp('Ana'), signUp('Ben')]);
    await befriend(ana, ben);
    return { ana, ben, atAna: chatOf(ana, ben), atBen: chatOf(ben, ana) };
  }

  const queued = ({ deviceId }: { deviceId: string }) =>
    server.db.$count(envelopes, eq(envelopes.streamId, deviceId));

  /** Waits until the device has saved and acked all that the relay held for it. */
  const drained = (device: { deviceId: string }) => expect.poll(() => queued(device)).toBe(0);

  return { server, people, signUp, addTablet, pair, queued, drained };
}
