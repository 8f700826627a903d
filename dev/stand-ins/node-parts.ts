import * as nodeCrypto from 'node:crypto';
import { setMaxListeners } from 'node:events';
import type { ClientParts } from '@waxwing/client/parts';
import { createNodePrimitives } from '@waxwing/crypto/node-primitives';
import { WebSocket } from 'ws';
import { memoryFiles } from './memory-files';
import { memorySql } from './memory-sql';
import { memoryStore } from './memory-store';
import { switchableNetwork } from './switchable-network';

// Each subject of a client listens to one abort signal, and Node takes more than ten for a leak.
setMaxListeners(100);

export const nodePrimitives = createNodePrimitives(nodeCrypto);

/** The parts of a fresh install that lives in this process's memory. */
export async function nodeParts(
  serverUrl: string,
  connect: ClientParts['openSocket'] = (url) => new WebSocket(url),
) {
  const network = switchableNetwork(connect);
  return {
    serverUrl,
    sql: await memorySql(),
    files: memoryFiles(),
    keyStore: memoryStore(),
    settingsStore: memoryStore(),
    primitives: nodePrimitives,
    network,
    openSocket: network.openSocket,
    clock: () => Date.now(),
  } satisfies ClientParts;
}
