import { Refusal } from '@waxwing/shared/errors';
import { SECOND_MS } from '@waxwing/shared/time';
import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Commit } from '../relay/committer';
import { routeOf } from '../routes/router';

/** Counts and times only. No label holds an id, so the metrics say nothing of anyone. */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];

  const requests = new Histogram({
    name: 'waxwing_http_request_seconds',
    help: 'From a request to its answer.',
    labelNames: ['route', 'status'],
    registers,
  });
  const envelopes = new Histogram({
    name: 'waxwing_envelope_seconds',
    help: 'From an envelope to its commit or refusal.',
    labelNames: ['outcome'],
    registers,
  });

  return {
    gauge(name: string, help: string, read: () => number) {
      const gauge: Gauge = new Gauge({ name, help, registers, collect: () => gauge.set(read()) });
    },

    timeRequests(app: FastifyInstance) {
      app.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
        requests.observe({ route: routeOf(request), status: statusCode }, elapsedTime / SECOND_MS);
        done();
      });
    },

    timeCommits(commit: Commit): Commit {
      return async (submission) => {
        const stop = envelopes.startTimer();
        const answer = await commit(submission);
        stop({ outcome: answer instanceof Refusal ? answer.code : 'acked' });
        return answer;
      };
    },

    async listen(host: string, port: number) {
      collectDefaultMetrics({ register: registry });
      const app = fastify();
      app.get('/metrics', async (_, reply) =>
        reply.type(registry.contentType).send(await registry.metrics()),
      );
      await app.listen({ host, port });
      return { close: () => app.close() };
    },
  };
}
