import { requestFor, type Endpoint } from '@waxwing/shared/contracts';
import { Refusal } from '@waxwing/shared/errors';
import { refusalBody } from '@waxwing/shared/relay/frames';
import { SECOND_MS } from '@waxwing/shared/time';
import axios, { isAxiosError, isCancel, type AxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import type { z } from 'zod';
import { BINARY_BODIES } from '../media/binary-bodies';
import type { ClientParts } from '../parts';

/** Patient enough for a poor mobile link. */
const TIMEOUT_MS = 15 * SECOND_MS;

/** Waits of about 0.4, 0.8 and 1.6 seconds: they outlast a restart, and someone is watching. */
const RETRIES = 3;
const BACKOFF_FACTOR_MS = 200;

export interface Http {
  send: <Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
    accessToken?: string,
  ) => Promise<z.output<Output>>;
  close: () => void;
}

const mayPass = (error: AxiosError) => (error.response?.status ?? 500) >= 500 && !isCancel(error);

/** Only our server's own words count: a proxy's or a hotspot's 401 must sign nobody out. */
function toRefusal({ response }: AxiosError): Refusal {
  const body = refusalBody.safeParse(response?.data);
  return body.success ? Refusal.from(body.data) : new Refusal('UNREACHABLE');
}

/** Repeats a request that got no answer, so every endpoint has to be safe to repeat. */
export function createHttp(parts: Pick<ClientParts, 'serverUrl' | 'network'>): Http {
  const client = axios.create({ baseURL: parts.serverUrl, timeout: TIMEOUT_MS });
  let usable = true;
  const unwatch = parts.network.watch((online) => (usable = online));

  axiosRetry(client, {
    retries: RETRIES,
    shouldResetTimeout: true,
    retryCondition: (error) => usable && mayPass(error),
    retryDelay: (count) => exponentialDelay(count, undefined, BACKOFF_FACTOR_MS),
  });

  return {
    async send(endpoint, input, accessToken) {
      if (!usable) throw new Refusal('UNREACHABLE');
      const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
      const { data } = await client
        .request<unknown>({
          ...requestFor(endpoint, input),
          ...(endpoint.binary && BINARY_BODIES[endpoint.binary]),
          headers,
        })
        .catch((error: unknown) => {
          throw isAxiosError(error) ? toRefusal(error) : error;
        });
      const answer = endpoint.output.safeParse(data);
      if (answer.success) return answer.data;
      throw new Refusal('UNREACHABLE', { message: `${endpoint.path} gave a malformed answer.` });
    },
    close() {
      unwatch();
      usable = false;
    },
  };
}
