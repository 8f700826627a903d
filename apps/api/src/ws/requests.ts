import type { Answer, SocketRequest } from '@waxwing/shared/contracts';
import { Refusal } from '@waxwing/shared/errors';
import type { z } from 'zod';
import type { Caller } from '../context';
import type { RateLimiter } from '../rate-limiter';
import { parseOrRefuse } from '../refusals';

type Handler = (data: unknown, caller: Caller) => Promise<unknown>;

/** The socket's counterpart of the HTTP router. */
export class SocketRequests {
  private readonly handlers = new Map<string, Handler>();

  constructor(private readonly limiter: RateLimiter) {}

  handle<Input extends z.ZodType, Output extends z.ZodType>(
    { name, input, output, rate }: SocketRequest<Input, Output>,
    answer: (input: z.output<Input>, caller: Caller) => Answer<Output>,
  ) {
    this.handlers.set(name, async (data, caller) => {
      await this.limiter.spend(name, caller.userId, rate);
      return output.parse((await answer(parseOrRefuse(input, data), caller)) ?? {});
    });
  }

  async answer(name: string, data: unknown, caller: Caller) {
    const handler = this.handlers.get(name);
    if (!handler) throw new Refusal('NOT_FOUND', { message: 'There is no such request.' });
    return handler(data, caller);
  }
}
