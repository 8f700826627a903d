import { setTimeout as sleep } from 'node:timers/promises';
import { CONNECT_TIMEOUT_MS } from '@waxwing/client/calls/phase';
import { SECOND_MS } from '@waxwing/shared/time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { button, words } from '../../browser/gestures';
import { startPhones } from '../../support/browser';
import {
  allDecode,
  flowsOf,
  hangUp,
  reaches,
  SLOW_CAMERA,
  startVideoCall,
} from '../../support/browser/calls';
import { befriend } from '../../support/browser/people';
import { ITSELF_AS_PEER, prepareCoturn } from './coturn';

const coturn = await prepareCoturn();
afterAll(coturn.close);

const phones = await startPhones({
  settings: { TURN_URLS: coturn.urls.tcp, TURN_SECRET: coturn.secret },
  // The relay's certificate is signed by nobody.
  flags: ['--ignore-certificate-errors', SLOW_CAMERA],
});
const [ana, ben] = await Promise.all([phones.signUp('Ana'), phones.signUp('Ben')]);
await befriend(ana, ben);

const { settings } = phones.server.context;
const usualSettings = { ...settings };
beforeEach(async () => {
  Object.assign(settings, usualSettings);
  await coturn.start(ITSELF_AS_PEER);
});

async function callAndAnswer() {
  await startVideoCall(ana, { kind: 'direct', id: ben.userId });
  await button(ben, 'Accept').click();
}

async function bothAreTold(reason: RegExp) {
  for (const person of [ana, ben]) {
    await words(person, reason).waitFor({ timeout: 2 * CONNECT_TIMEOUT_MS });
    await button(person, 'Close').click();
  }
}

test.each(['udp', 'tcp', 'tls'] as const)(
  'sound and pictures pass through coturn over %s, and neither phone learns an address of the other',
  async (relayProtocol) => {
    settings.TURN_URLS = [coturn.urls[relayProtocol]];
    await callAndAnswer();
    await allDecode(ana, ben);
    for (const person of [ana, ben]) {
      const [flow] = await flowsOf(person);
      expect(flow?.relayProtocol).toBe(relayProtocol);
      expect(flow?.offeredTypes).toEqual(['relay']);
    }
    await hangUp(ana, ben);
  },
);

test('a call goes on after its credentials expire, and reconnects when the relay restarts', async () => {
  settings.TURN_CREDENTIAL_SECONDS = 10;
  await callAndAnswer();
  await allDecode(ana, ben);
  // coturn has a clock of its own, which no test can move.
  await sleep(settings.TURN_CREDENTIAL_SECONDS * SECOND_MS);
  await allDecode(ana, ben);

  await coturn.stop();
  await Promise.all([ana, ben].map((person) => reaches(person, 'reconnecting')));
  await coturn.start(ITSELF_AS_PEER);
  await Promise.all([ana, ben].map((person) => reaches(person, 'connected')));
  await allDecode(ana, ben);
  await hangUp(ana, ben);
});

test('a relay that is down ends the call with that reason', async () => {
  await coturn.stop();
  await callAndAnswer();
  await bothAreTold(/^The call server could not be reached/);
});

test('the config forwards to no address that it was not given, even its own', async () => {
  await coturn.start(['allow-loopback-peers']);
  await callAndAnswer();
  await bothAreTold(/^The connection was lost/);
});
