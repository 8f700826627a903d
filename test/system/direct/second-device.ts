import { bindSession, startSession } from '@waxwing/api/auth/sessions';
import { deviceLists, devices } from '@waxwing/api/db/schema/accounts';
import { identityOf } from '@waxwing/client/account/identity';
import { createApi } from '@waxwing/client/api/api';
import { createHttp } from '@waxwing/client/api/http';
import type { Session } from '@waxwing/client/core';
import { writePin } from '@waxwing/client/devices/pins';
import { openStore } from '@waxwing/client/store/store';
import { signDeviceList, verifyChain } from '@waxwing/crypto/devices/chain';
import { generateDeviceKeys, publicKeysOf } from '@waxwing/crypto/devices/keys';
import { memorySql } from '@waxwing/dev/stand-ins/memory-sql';
import { switchableNetwork } from '@waxwing/dev/stand-ins/switchable-network';
import { getDeviceLists } from '@waxwing/shared/accounts/endpoints';
import { toBase64 } from '@waxwing/shared/bytes';
import { asyncNoop, noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Person } from '../../support/people';
import type { TestServer } from '../../support/server';
import type { Wire } from './wire';

/** Lists a device that the person's first one signs for, straight in the tables: nobody is told. */
async function enlist({ context }: TestServer, person: Person) {
  const { userId } = person;
  const { primitives } = person.parts;
  const identity = await identityOf(primitives, userId, await generateDeviceKeys(primitives));
  const chain = await person.messenger.devices.refresh(userId);
  const list = await signDeviceList(primitives, person.identity.keys, {
    userId,
    previous: chain.head,
    devices: [...chain.devices, publicKeysOf(identity.keys)],
  });

  const { deviceId: id, keys } = identity;
  const identityKey = toBase64(keys.signing.publicKey);
  const credentials = await startSession(context, userId);
  await context.transact(async (tx) => {
    await tx.insert(devices).values({ id, userId, identityKey, lastSeenAt: context.clock() });
    await tx.insert(deviceLists).values({ userId, position: chain.hashes.length, list });
    await context.relay.openDevice(tx, id);
    await bindSession(context, tx, credentials.sessionId, id);
  });
  return { identity, credentials };
}

export async function addDevice(server: TestServer, person: Person, wire: Wire): Promise<Session> {
  const { userId } = person;
  const { identity, credentials } = await enlist(server, person);
  const network = switchableNetwork(wire.openSocket);
  const parts = {
    ...person.parts,
    sql: await memorySql(),
    network,
    openSocket: network.openSocket,
  };
  const http = createHttp(parts);
  const api = createApi({ http, credentials, newId: randomUUID, save: asyncNoop, onExpired: noop });

  const store = await openStore(parts, parts.primitives.randomBytes(32));
  const { lists } = await api.call(getDeviceLists, { userId });
  const chain = await verifyChain(parts.primitives, userId, lists);
  await store.write((tx) => writePin(tx, userId, chain, server.clock()));
  return { parts, identity, api, store };
}
