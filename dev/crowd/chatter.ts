import type { Context } from '@waxwing/api/context';
import type { OutgoingEnvelope } from '@waxwing/shared/relay/frames';
import { SOCKET_PATH } from '@waxwing/shared/relay/limits';
import { on, once } from 'node:events';
import { WebSocket } from 'ws';
import { CROWD_CHAT } from '../samples/script';
import { ghostwriter, type Extra } from './extras';

/** Waits for the server's answer, but does not mind a refusal: the group may not allow the post. */
async function send(url: string, { token }: Extra, envelope: OutgoingEnvelope) {
  const socket = new WebSocket(url + SOCKET_PATH);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'hello', token }));
  for await (const message of on(socket, 'message', { close: ['close'] })) {
    const heard = String(message);
    if (heard.includes('"type":"ready"')) socket.send(JSON.stringify(envelope));
    if (heard.includes(envelope.id)) break;
  }
  socket.close();
}

/** Has some of the extras play the sample conversation, each over a socket of their own. */
export async function chatter({ url, context }: { url: string; context: Context }, cast: Extra[]) {
  const [first] = cast;
  if (!first) return;
  const write = await ghostwriter(context, first);
  for (const { speaker, text, anonymous } of CROWD_CHAT) {
    const author = cast[speaker] ?? first;
    await send(url, author, await write(author, text, anonymous));
  }
}
