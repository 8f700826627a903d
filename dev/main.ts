import { join } from 'node:path';
import { BadSettings } from '@waxwing/api/settings';
import { once } from 'es-toolkit';
import { databaseUrl } from './database';
import { readPort } from './port';
import { Resources } from './resources';
import { SAMPLE_PEOPLE } from './samples/cast';
import { TEST_OPERATOR } from './samples/operator';
import { SetupError } from './setup-error';
import { buildPages } from './site/pages';
import { serveSource } from './site/site';
import { startDev } from './start';

const dataDirectory = join(import.meta.dirname, '.data');
const pagesDirectory = join(dataDirectory, 'pages');
const resources = new Resources();

// Ctrl-C can arrive twice, from the terminal and again from npm.
const stop = once((exitCode: number) => resources.close().then(() => process.exit(exitCode)));
process.on('SIGINT', () => void stop(0));

try {
  const url = await startDev(resources, {
    databaseUrl: databaseUrl(),
    port: readPort(),
    dataDirectory,
    pagesDirectory,
    serveSite: serveSource,
  });
  // After the dev page has started, or this build would put both in production mode.
  resources.own(await buildPages(pagesDirectory, { watch: true }));
  console.log(`Waxwing is running at ${url}

  Two phones, signed in   ${url}/
  A fresh install         ${url}/phone?device=mine
  Back office             ${url}/api/backoffice, as ${TEST_OPERATOR}
  Sign-in codes           ${url}/dev/inbox
  People to add by ID     ${SAMPLE_PEOPLE.map(({ publicId }) => publicId).join(', ')}

Ctrl-C stops it.`);
} catch (error) {
  console.error(
    error instanceof SetupError || error instanceof BadSettings ? error.message : error,
  );
  await stop(1);
}
