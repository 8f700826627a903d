import type { OutgoingEnvelope, ServerFrame } from '@waxwing/shared/relay/frames';
import { SOCKET_PATH } from '@waxwing/shared/relay/limits';
import { noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

const PATIENCE_MS = 30_000;

export const envelopeTo = (
  to: string,
  text = '',
  more: Partial<OutgoingEnvelope> = {},
): OutgoingEnvelope => ({
  type: 'envelope',
  id: randomUUID(),
  to,
  kind: 'msg',
  ciphertext: btoa(text),
  nonce: '',
  ...more,
});

/** A socket that speaks frames and nothing more, for saying what no real client would. */
export async function openRawSocket(server: { url: string }, token?: string) {
  const socket = new WebSocket(server.url + SOCKET_PATH).on('error', noop);
  const frames: ServerFrame[] = [];
  socket.on('message', (data: Buffer) =>
    frames.push(...[JSON.parse(data.toString()) as ServerFrame | ServerFrame[]].flat()),
  );
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const send = (frame: unknown) => socket.send(JSON.stringify(frame));

  const all = <Type extends ServerFrame['type']>(...types: Type[]) =>
    frames.filter((frame): frame is FrameOf<Type> => types.some((type) => type === frame.type));

  async function until<Found>(find: () => Found | undefined) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const found = find();
      if (found !== undefined) return found;
      await once(socket, 'message', { signal });
    }
  }

  /** Waits for at least so many frames of a type, and answers with all of them. */
  const collect = <Type extends ServerFrame['type']>(type: Type, count = 1) =>
    until(() => (all(type).length >= count ? all(type) : undefined));

  /** Sends frames in one message, and answers with the server's answer to each. */
  async function ask(...questions: { id: string }[]) {
    const earlier = all('ack', 'error', 'reply').length;
    send(questions);
    await until(() => all('ack', 'error', 'reply')[earlier + questions.length - 1]);
    const answers = all('ack', 'error', 'reply').slice(earlier);
    return questions.map(({ id }) => answers.find((answer) => answer.id === id));
  }

  if (token) {
    send({ type: 'hello', token });
    await collect('ready');
  }
  return { socket, frames, closed, send, ask, all, collect };
}
