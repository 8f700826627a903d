import {
  DEFAULT_MAX_BODY_BYTES,
  MAX_BODY_VALUES,
  type Answer,
  type Endpoint,
  type Rate,
} from '@waxwing/shared/contracts';
import { Refusal } from '@waxwing/shared/errors';
import { valuesUpTo } from '@waxwing/shared/fields';
import { isPlainObject } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Caller, Context } from '../context';
import { parseOrRefuse } from '../refusals';
import { networkOf } from './network';

/** An object, because a text or a list would spread into a field for each of its parts. */
const anyBody = valuesUpTo(MAX_BODY_VALUES).refine(isPlainObject, 'Expected an object');

/** Finds out who is asking and counts the request against their rate, or refuses. */
export type Guard<Who> = (request: FastifyRequest, rate: Rate) => Promise<Who>;

export interface Visitor {
  network: string;
}

export type Router = ReturnType<typeof createRouter>;

export const routeOf = ({ method, routeOptions }: FastifyRequest) =>
  `${method} ${routeOptions.url ?? '(none)'}`;

export function bearerTokenOf(request: FastifyRequest) {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (!token) throw new Refusal('UNAUTHORIZED');
  return token;
}

export function createRouter(
  app: FastifyInstance,
  { limiter, settings }: Context,
  authenticate: (token: string) => Promise<Caller>,
) {
  const admitAnyone: Guard<Visitor> = async (request, rate) => {
    const count = rate.count * settings.PEOPLE_PER_ADDRESS;
    const network = networkOf(request.ip);
    await limiter.spend(routeOf(request), network, { ...rate, count });
    return { network };
  };

  const admitDevice: Guard<Caller> = async (request, rate) => {
    const caller = await authenticate(bearerTokenOf(request));
    await limiter.spend(routeOf(request), caller.userId, rate);
    return caller;
  };

  const guardedBy =
    <Who>(guard: Guard<Who>) =>
    <Input extends z.ZodType, Output extends z.ZodType>(
      endpoint: Endpoint<Input, Output>,
      answer: (input: z.output<Input>, who: Who) => Answer<Output>,
    ) => {
      app.route({
        method: endpoint.method,
        url: endpoint.path,
        bodyLimit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES,
        // Before the body is read, so that a stranger cannot make us parse a large one.
        onRequest: async (request) =>
          request.setDecorator('who', await guard(request, endpoint.rate)),
        handler: async (request) => {
          const body = parseOrRefuse(anyBody, request.body ?? {});
          const fields = Object.assign({}, request.query, body, request.params);
          const input = parseOrRefuse(endpoint.input, fields);
          const output = await answer(input, request.getDecorator<Who>('who'));
          return endpoint.output.parse(output ?? {});
        },
      });
    };

  app.decorateRequest('who');
  return {
    anyone: guardedBy(admitAnyone),
    device: guardedBy(admitDevice),
    guardedBy,
    /** For routes that are not JSON both ways. */
    raw: { app, admitAnyone, admitDevice },
  };
}
