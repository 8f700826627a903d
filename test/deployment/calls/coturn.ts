import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LOOPBACK } from '@waxwing/dev/loopback';
import { freePort, startProgram } from '../program';

const SHIPPED_CONFIG = new URL('../../../infra/coturn/turnserver.conf', import.meta.url);

const SELF_SIGNED = `req -x509 -nodes -days 1 -subj /CN=${LOOPBACK} -newkey ec -pkeyopt ec_paramgen_curve:P-256`;

/** On a real host, this would be its public address. */
export const ITSELF_AS_PEER = ['allow-loopback-peers', `allowed-peer-ip=${LOOPBACK}`];

/** coturn on loopback, with the config that we ship and the lines that an operator adds. */
export async function prepareCoturn() {
  const directory = await mkdtemp(join(tmpdir(), 'waxwing-coturn-'));
  const file = (name: string) => join(directory, name);
  const [port, tlsPort] = await Promise.all([freePort(), freePort()]);
  const secret = randomBytes(32).toString('hex');
  const outputs = ['-keyout', file('key.pem'), '-out', file('cert.pem')];
  await promisify(execFile)('openssl', [...SELF_SIGNED.split(' '), ...outputs]);

  const config = [
    await readFile(SHIPPED_CONFIG, 'utf8'),
    `static-auth-secret=${secret}`,
    `cert=${file('cert.pem')}`,
    `pkey=${file('key.pem')}`,
    `listening-ip=${LOOPBACK}`,
    `relay-ip=${LOOPBACK}`,
    `listening-port=${port}`,
    `tls-listening-port=${tlsPort}`,
    `pidfile=${file('pid')}`,
    `userdb=${file('users')}`,
  ];
  let running: { close: () => Promise<void> } | undefined;

  return {
    secret,
    urls: {
      udp: `turn:${LOOPBACK}:${port}?transport=udp`,
      tcp: `turn:${LOOPBACK}:${port}?transport=tcp`,
      tls: `turns:${LOOPBACK}:${tlsPort}?transport=tcp`,
    },
    /** A relay that is running is killed first, and forgets its allocations. */
    async start(moreLines: string[]) {
      await running?.close();
      await writeFile(file('turnserver.conf'), [...config, ...moreLines].join('\n'));
      running = await startProgram('turnserver', ['-c', file('turnserver.conf')], tlsPort);
    },
    stop: () => running?.close(),
    async close() {
      await running?.close();
      await rm(directory, { recursive: true });
    },
  };
}
