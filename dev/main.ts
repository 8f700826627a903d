import { join } from 'node:path';
import { BadSettings } from '@waxwing/api/settings';
import { once } from 'es-toolkit';
import { databaseUrl } from './database';
import { readPort } from './port';
import { Resources } from './resources';
import { SAMPLE_PEOPLE } from './samples/cast';
import { SetupError } from './setup-error';
import { serveSource } from './site/site';
import { startDev } from './start';

const resources = new Resources();

// Ctrl-C can arrive twice, from the terminal and again from npm.
const stop = once((exitCode: number) => resources.close().then(() => process.exit(exitCode)));
process.on('SIGINT', () => void stop(0));

try {
  const url = await startDev(resources, {
    databaseUrl: databaseUrl(),
    port: readPort(),
    dataDirectory: join(import.meta.dirname, '.data'),
    serveSite: serveSource,
  });
  console.log(`Waxwing is running at ${url}

  Two phones, signed in   ${url}/
  A fresh install         ${url}/phone?device=mine
  Sign-in codes           ${url}/dev/inbox
  People to add by ID     ${SAMPLE_PEOPLE.map(({ publicId }) => publicId).join(', ')}

Ctrl-C stops it.`);
} catch (error) {
  console.error(
    error instanceof SetupError || error instanceof BadSettings ? error.message : error,
  );
  await stop(1);
}
