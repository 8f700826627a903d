import { serveSubjects, type Wiring } from '@waxwing/api/subjects';
import { BINARY_CONTENT_TYPE, type Endpoint, type SocketRequest } from '@waxwing/shared/contracts';
import { clientFrame } from '@waxwing/shared/relay/frames';
import { omit } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { openRawSocket } from '../../support/raw-socket';
import type { TestServer } from '../../support/server';

export type Fields = Record<string, unknown>;

export interface Asker {
  token?: string;
  line?: Awaited<ReturnType<typeof openRawSocket>>;
}

interface Outcome {
  code?: string;
  data?: unknown;
}

/** A frame has no declaration of its own. */
type Surface = Map<string, Endpoint | SocketRequest | undefined>;

/** Every route, socket request and frame by name, from the server's own wiring. */
export function surfaceOf({ context }: TestServer): Surface {
  const surface: Surface = new Map();
  for (const { shape } of clientFrame.out.options) surface.set(shape.type.value, undefined);
  const note = (route: Endpoint) => surface.set(`${route.method} ${route.path}`, route);
  const router = { anyone: note, device: note, guardedBy: () => note };
  const requests = { handle: (request: SocketRequest) => surface.set(request.name, request) };
  serveSubjects({ context, parts: {}, router, requests } as unknown as Wiring);
  return surface;
}

const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));

/** Unlike `encodeURIComponent`, this takes a lone surrogate. */
const inPath = (value: unknown) => String(new URLSearchParams({ '': asText(value) })).slice(1);

async function overHttp(server: TestServer, { token }: Asker, route: Endpoint, input: Fields) {
  const { method, path, binary } = route;
  const rest: Fields = omit(input, path.match(/(?<=:)\w+/g) ?? []);
  const url = new URL(
    server.url + path.replace(/:(\w+)/g, (_, name: string) => inPath(input[name])),
  );
  const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
  let body;
  if (method === 'GET') {
    for (const [name, value] of Object.entries(rest)) url.searchParams.set(name, asText(value));
  } else {
    body = rest.bytes instanceof Uint8Array ? new Uint8Array(rest.bytes) : JSON.stringify(rest);
    headers.set(
      'content-type',
      typeof body === 'string' ? 'application/json' : BINARY_CONTENT_TYPE,
    );
  }
  const response = await fetch(url, { method, headers, body });
  if (!response.ok) return (await response.json()) as Outcome;
  const data: unknown = await (binary === 'output' ? response.arrayBuffer() : response.json());
  return { data };
}

async function overSocket(server: TestServer, { token = '', line }: Asker, frame: Fields) {
  if (!line) {
    const knocking = await openRawSocket(server);
    knocking.send({ type: 'hello', token });
    return (await knocking.collect('error'))[0];
  }
  const id = randomUUID();
  if (frame.type !== 'ack' && frame.type !== 'ping') return (await line.ask({ ...frame, id }))[0];
  // These get no answer by id. Malformed frames are refused in order, so the next one marks the end.
  const next = { id: randomUUID() };
  line.send([{ ...frame, id }, next]);
  for (let count = line.all('error').length + 1; ; count++) {
    const errors = await line.collect('error', count);
    if (errors.at(-1)?.id === next.id) return errors.find((error) => error.id === id);
  }
}

/** Asks with none of the client's checks. */
export async function tryAs(
  { server, surface }: { server: TestServer; surface: Surface },
  asker: Asker,
  name: string,
  input: Fields,
): Promise<Outcome> {
  const declared = surface.get(name);
  if (declared && 'path' in declared) return overHttp(server, asker, declared, input);
  const frame = declared ? { type: 'request', name, data: input } : { type: name, ...input };
  const answer = await overSocket(server, asker, frame);
  return !answer || answer.type === 'ack' ? {} : answer;
}
