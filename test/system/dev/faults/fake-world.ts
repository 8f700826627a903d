import { createClient } from '@waxwing/client/client';
import { signUp } from '@waxwing/dev/accounts/sign-up';
import { startFakeServer } from '@waxwing/dev/fake-server/fake-server';
import { Resources } from '@waxwing/dev/resources';
import { nodeParts } from '@waxwing/dev/stand-ins/node-parts';
import { expect, onTestFinished } from 'vitest';

/** Real clients on the fake server and its emitter, for the length of one test. */
export async function startFakeWorld() {
  const resources = new Resources();
  onTestFinished(() => resources.close());
  const server = resources.own(await startFakeServer());

  async function install() {
    const parts = await nodeParts(server.url, server.emitter.openSocket);
    return { client: resources.own(createClient(parts)), network: parts.network };
  }

  async function join(nickname: string) {
    const phone = await install();
    const address = `${nickname.toLowerCase()}@example.com`;
    const readCode = () => server.inbox.codeFor(address);
    const state = await signUp(phone.client, { address, nickname, readCode });
    await expect.poll(() => server.tables.usersByAddress.get(address)?.prekeys).toBeDefined();
    return { ...phone, ...state };
  }

  return { server, install, join };
}
