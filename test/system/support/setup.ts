import { randomUUID } from 'node:crypto';
import { createHttp } from '@waxwing/client/api/http';
import type { Endpoint } from '@waxwing/shared/contracts';
import {
  requestOperatorCode,
  startOperatorSession,
} from '@waxwing/shared/support/operator-endpoints';
import { noop } from 'es-toolkit';
import { afterAll, afterEach } from 'vitest';
import type { z } from 'zod';
import { createPeople } from '../../support/people';
import { startTestServer } from '../../support/server';

/** An address gets few codes an hour, so each sign-in is another operator's. */
const OPERATOR_COUNT = 30;

export const refusal = (code: string) => ({ name: 'Refusal', code });

export async function startOffice() {
  const unused = Array.from({ length: OPERATOR_COUNT }, () => `${randomUUID()}@waxwing.test`);
  const server = await startTestServer({
    settings: { OPERATOR_EMAILS: unused.join(' , ').toUpperCase() },
  });
  const people = createPeople(server);
  const http = createHttp({ serverUrl: server.url, network: { watch: () => noop } });
  afterEach(people.close);
  afterAll(() => server.close());

  async function codeFrom(endpoint: typeof requestOperatorCode, address: string) {
    await http.send(endpoint, { address });
    return { address, code: server.inbox.codeFor(address) ?? '' };
  }

  async function newOperator() {
    const entered = await codeFrom(requestOperatorCode, unused.pop() ?? '');
    const { token, email } = await http.send(startOperatorSession, entered);
    const call = <Input extends z.ZodType, Output extends z.ZodType>(
      endpoint: Endpoint<Input, Output>,
      input: z.input<Input>,
    ) => http.send(endpoint, input, token);
    return { token, email, call };
  }

  return { server, people, http, codeFrom, newOperator };
}
