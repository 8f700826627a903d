import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { listenOnLoopback, LOOPBACK } from '@waxwing/dev/loopback';
import { until } from '@waxwing/dev/until';

export async function freePort() {
  const server = createServer();
  const address = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return Number(address.split(':')[1]);
}

/** Starts a server from the PATH, and waits until it listens on that port of loopback. */
export async function startProgram(name: string, options: string[], port: number) {
  const child = spawn(name, options, { stdio: 'ignore' });
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  async function close() {
    child.kill('SIGKILL');
    await exited;
  }

  await until(`${name} listens`, async () => {
    const socket = connect(port, LOOPBACK);
    await once(socket, 'connect');
    return socket.destroy();
  }).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return { close };
}
