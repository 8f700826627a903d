import { requestFor, type Endpoint } from '@waxwing/shared/contracts';
import { Refusal } from '@waxwing/shared/errors';
import { refusalBody } from '@waxwing/shared/relay/frames';
import { SECOND_MS } from '@waxwing/shared/time';
import axios from 'axios';
import type { z } from 'zod';

/** Beside the page, so that it also works where the server stands behind a path. */
const http = axios.create({ baseURL: '.', timeout: 30 * SECOND_MS, validateStatus: null });

/** Every failure is a `Refusal`. */
export async function call<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
  token?: string,
): Promise<z.output<Output>> {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const response = await http
    .request<unknown>({ ...requestFor(endpoint, input), headers })
    .catch(() => undefined);
  const answer = endpoint.output.safeParse(response?.data);
  if (response?.status === 200 && answer.success) return answer.data;
  const refusal = refusalBody.safeParse(response?.data);
  throw refusal.success ? Refusal.from(refusal.data) : new Refusal('UNREACHABLE');
}
