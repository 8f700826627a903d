import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { LOOPBACK } from '../loopback';
import { readPort } from '../port';

const [system = 'ios', ...options] = process.argv.slice(2);
const port = readPort();
const siteUrl = `http://${LOOPBACK}:${port}`;

const start = (command: string, ...words: string[]) =>
  spawn(command, words, {
    cwd: join(import.meta.dirname, '../../apps/mobile'),
    env: { ...process.env, WAXWING_SERVER_URL: `${siteUrl}/api` },
    stdio: 'inherit',
  });

async function run(command: string, ...words: string[]) {
  const [status] = (await once(start(command, ...words), 'exit')) as [number | null];
  if (status !== 0) throw new Error(`"${command} ${words.join(' ')}" failed.`);
}

async function buildAndOpen() {
  await fetch(`${siteUrl}/dev/database`).catch(() => {
    throw new Error(`Nothing answers at ${siteUrl}. Start "npm run dev" in another terminal.`);
  });
  // A debug build asks Metro for its project's `index`, which is then this folder's.
  const metro = start('react-native', 'start', '--projectRoot', import.meta.dirname);
  try {
    await run('react-native', `run-${system}`, '--no-packager', ...options);
    if (system === 'android') await run('adb', 'reverse', `tcp:${port}`, `tcp:${port}`);
  } catch (error) {
    metro.kill();
    throw error;
  }
}

await buildAndOpen().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
