import type { Endpoint } from '@waxwing/shared/contracts';
import { Refusal } from '@waxwing/shared/errors';
import fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { Inbox } from '../inbox/inbox';
import { LOOPBACK } from '../loopback';
import { answerAccounts, answerPrekeys, answerSignIn, type Serve } from './answers';
import { Emitter } from './emitter';
import { holderOf, Tables } from './tables';

/** What happens to one request in place of a prompt answer. */
export type Fault =
  | { kind: 'slow'; until: Promise<unknown> }
  | { kind: 'dropped' }
  /** As a proxy in front of the server would answer. */
  | { kind: 'status'; status: number };

async function play(fault: Fault, request: FastifyRequest, reply: FastifyReply) {
  if (fault.kind === 'slow') await fault.until;
  if (fault.kind === 'status') await reply.code(fault.status).send();
  if (fault.kind === 'dropped') {
    reply.hijack();
    request.socket.destroy();
  }
}

/** Answers the account calls from memory and fails on demand. It has none of the server's rules. */
export async function startFakeServer() {
  const app = fastify({ forceCloseConnections: true });
  const tables = new Tables();
  const inbox = new Inbox();
  const faults = new Map<Endpoint, Fault[]>();
  const requests: Endpoint[] = [];

  const serve: Serve = (endpoint, answer) =>
    app.route<Record<'Params' | 'Body', Record<string, unknown>>>({
      method: endpoint.method,
      url: endpoint.path,
      async preHandler(request, reply) {
        requests.push(endpoint);
        const fault = faults.get(endpoint)?.shift();
        if (fault) await play(fault, request, reply);
      },
      handler: ({ params, body, headers: { authorization = '' } }) =>
        answer(endpoint.input.parse({ ...body, ...params }), () =>
          holderOf(tables.accessTokens, authorization.replace('Bearer ', '')),
        ),
    });

  answerSignIn(serve, tables, inbox);
  answerAccounts(serve, tables);
  answerPrekeys(serve, tables);
  app.setErrorHandler((error, _, reply) =>
    error instanceof Refusal ? reply.code(error.status).send(error.body) : reply.send(error),
  );

  return {
    url: await app.listen({ host: LOOPBACK, port: 0 }),
    tables,
    inbox,
    emitter: new Emitter(tables),
    /** The next requests to the endpoint meet these faults, one each. */
    failNext: (endpoint: Endpoint, ...next: Fault[]) => void faults.set(endpoint, next),
    countRequests: (endpoint: Endpoint) => requests.filter((asked) => asked === endpoint).length,
    close: () => app.close(),
  };
}
