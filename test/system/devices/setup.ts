import { handoverPieces } from '@waxwing/api/db/schema/devices';
import { groupChat } from '@waxwing/client/groups/shelves';
import { randomBytes } from 'node:crypto';
import { expect } from 'vitest';
import { makeGroup } from '../../support/groups';
import { chatWith, type Person } from '../../support/people';
import { startChats } from '../direct/chat';

export const photo = (bytes: number) => ({
  bytes: new Uint8Array(randomBytes(bytes)),
  width: 4,
  height: 3,
  placeholder: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
});

export const reaches = (device: Person, expected: object) =>
  expect
    .poll(() => {
      const { status, cause, brokenOff } = { cause: undefined, brokenOff: false, ...device.state };
      return { status, cause, brokenOff };
    })
    .toMatchObject(expected);

export async function expectErased(device: Person, settingsLeft: string[] = []) {
  expect(await device.sql.query('SELECT shelf FROM records', [])).toEqual([]);
  expect(await device.files.paths()).toEqual([]);
  expect([...device.keyStore.entries]).toEqual([]);
  expect([...device.settingsStore.entries.keys()]).toEqual(settingsLeft);
}

export async function startDeviceTests() {
  const chats = await startChats();
  const { server, people } = chats;

  /** Ana and Ben, with their direct chat and a group that Ana owns. */
  async function friends() {
    const { ana, ben } = await chats.pair();
    const group = groupChat(await makeGroup(ana, [ben]));
    return { ana, ben, group, withAna: chatWith(ana), withBen: chatWith(ben) };
  }

  const secondPhoneOf = ({ nickname, address }: Person) => people.install(nickname, { address });
  const countPieces = () => server.db.$count(handoverPieces);
  return { ...chats, friends, secondPhoneOf, countPieces };
}
