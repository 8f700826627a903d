import { sessions } from '@waxwing/api/db/schema/accounts';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { chatOf } from '../direct/chat';
import { startAccountTests } from './setup';

const { server, people } = await startAccountTests();

async function withHistory() {
  const [ana, ben] = await people.contacts('Anastasia', 'Benedict');
  const [atAna, atBen] = [chatOf(ana, ben), chatOf(ben, ana)];
  await atBen.say('hi');
  await atAna.shows('hi');
  return { ana, ben, atAna, atBen, keychain: new Map(ana.keyStore.entries) };
}

async function endSessionOf(person) {
  await server.db.delete(sessions).where(eq(sessions.userId, person.userId));
  person.network.dropSockets();
  await expect.poll(() => person.state).toEqual({ status: 'signedOut', cause: 'expired' });
}

it('stores no token, name or ID in the clear', async () => {
  const { ana, ben } = await withHistory();
  const stored = await ana.dumpStorage();
  const secrets = [
    await ana.api.accessToken(),
    ana.address,
    ana.nickname,
    ben.nickname,
    ben.publicId,
  ];
  expect(stored).toContain('"session"');
  expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);
});

it('waits for a keychain that cannot be read, and replaces nothing', async () => {
  const { ana, atAna, atBen, keychain } = await withHistory();
  const restarted = ana.restart(() => ana.keyStore.failNextReads(1));
  await expect.poll(() => ana.state).toEqual({ status: 'starting', fault: expect.any(Error) });
  await restarted;

  expect(ana.keyStore.entries).toEqual(keychain);
  await atAna.say('still me');
  await atBen.shows('hi', 'still me');
});

it.each([
  ['the server ends its session', endSessionOf],
  ['its settings are lost', (ana) => ana.restart(() => ana.settingsStore.entries.clear())],
  [
    'its saved tokens are damaged',
    (ana) => ana.restart(() => ana.settingsStore.set('session', 'AQID')),
  ],
])('signs a phone in again with its keys and history after %s', async (_, mishap) => {
  const { ana, atAna, atBen, keychain } = await withHistory();
  await mishap(ana);
  expect(ana.state.status).toBe('signedOut');
  await atBen.say('are you there?');

  await ana.enterCode();
  expect(ana.keyStore.entries).toEqual(keychain);
  await atAna.shows('hi', 'are you there?');
  await atAna.say('yes');
  await atBen.shows('hi', 'are you there?', 'yes');
});

it.each([
  ['the keychain outlived an uninstall', (ana) => ana.installAfresh()],
  [
    'a backup was restored without the keychain',
    (ana) => ana.restart(() => ana.keyStore.entries.clear()),
  ],
])('is a new device when %s', async (_, mishap) => {
  const { ana, atAna } = await withHistory();
  const { deviceId } = ana;
  await mishap(ana);
  await ana.enterCode();
  expect(ana.state.status).toBe('otherDevice');

  await ana.client.startOver();
  expect(ana.deviceId).not.toBe(deviceId);
  expect(await atAna.lines()).toEqual([]);
});

describe('signing in to another account', () => {
  it('erases nothing until it is confirmed', async () => {
    const { ana, atAna } = await withHistory();
    await endSessionOf(ana);
    await ana.enterCode('cancelled@example.com');
    expect(ana.state.status).toBe('otherAccount');

    await ana.client.cancelSignIn();
    await ana.enterCode();
    await atAna.shows('hi');
  });

  it('leaves nothing of the first once it is', async () => {
    const { ana, ben, keychain } = await withHistory();
    await endSessionOf(ana);
    await ana.enterCode('confirmed@example.com');
    expect(await ana.dumpStorage()).toContain(ben.userId);

    await ana.client.switchAccount();
    expect(ana.state.status).toBe('settingUp');
    expect(await ana.dumpStorage()).not.toContain(ben.userId);
    for (const [name, secret] of keychain) expect(ana.keyStore.entries.get(name)).not.toBe(secret);
  });

  it('asks nothing of a phone that never finished signing in', async () => {
    const { address } = await people.signUp('Ana');
    const phone = await people.install('Ben');
    await phone.enterCode(address);
    await phone.client.cancelSignIn();
    await phone.enterCode();
    expect(phone.state.status).toBe('settingUp');
  });
});
