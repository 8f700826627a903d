import helmet from '@fastify/helmet';
import { BINARY_CONTENT_TYPE } from '@waxwing/shared/contracts';
import { Refusal } from '@waxwing/shared/errors';
import { fastify, type FastifyError, type FastifyReply } from 'fastify';
import type { Context } from '../context';
import { asRefusal } from '../refusals';

const refuse = (reply: FastifyReply, refusal: Refusal) =>
  reply.status(refusal.status).send(refusal.body);

/** Fastify's own complaints about a request, in our codes. */
function translate(error: FastifyError) {
  if (error.statusCode === undefined || error.statusCode >= 500) return error;
  if (error.statusCode === 413) return new Refusal('TOO_LARGE');
  return new Refusal('BAD_REQUEST', { message: error.message });
}

/** Fastify, answering every failure as a refusal. It logs no requests: their paths hold ids. */
export async function createHttpServer({ settings, log }: Context) {
  const answerError = (error: FastifyError, _: unknown, reply: FastifyReply) =>
    void refuse(reply, asRefusal(translate(error), log));
  const app = fastify({ trustProxy: settings.TRUSTED_PROXIES, frameworkErrors: answerError });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((_, reply) => refuse(reply, new Refusal('NOT_FOUND')));
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser(BINARY_CONTENT_TYPE, { parseAs: 'buffer' }, (_, bytes, done) =>
    done(null, { bytes }),
  );
  // Or a phone's HTTP library would keep answers on disk, unencrypted.
  app.addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  // Or a connection that is busy as we close would then be kept alive, and hold us for a minute.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });
  await app.register(helmet);
  return { app };
}
