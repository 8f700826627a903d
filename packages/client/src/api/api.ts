import { refreshTokens, tokens } from '@waxwing/shared/accounts/endpoints';
import type { Endpoint } from '@waxwing/shared/contracts';
import { isRefusal } from '@waxwing/shared/errors';
import { uuid } from '@waxwing/shared/fields';
import type { z } from 'zod';
import type { Http } from './http';

/** The server, as a signed-in device sees it. Every failure is a `Refusal`. */
export interface Api {
  call: <Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
  ) => Promise<z.output<Output>>;
  accessToken: () => Promise<string>;
  /** A token in place of one that the server refused. All who ask together share one refresh. */
  refresh: (rejectedToken: string) => Promise<string>;
}

/** `rotationId` is there while a refresh is unanswered. */
export const credentials = tokens.extend({ rotationId: uuid.optional() });
export type Credentials = z.infer<typeof credentials>;

interface ApiOptions {
  http: Http;
  credentials: Credentials;
  newId: () => string;
  save: (credentials: Credentials) => Promise<void>;
  /** The server no longer knows this session. */
  onExpired: () => void;
}

export function createApi({ http, credentials, newId, save, onExpired }: ApiOptions): Api {
  let held = credentials;
  let refreshing: Promise<string> | undefined;

  function expireIfRefused(error: unknown): never {
    if (isRefusal(error, 'UNAUTHORIZED')) onExpired();
    throw error;
  }

  async function rotate(): Promise<string> {
    const { refreshToken, rotationId = newId() } = held;
    held = { ...held, rotationId };
    await save(held);
    held = await http.send(refreshTokens, { refreshToken, rotationId }).catch(expireIfRefused);
    await save(held);
    return held.accessToken;
  }

  const accessToken = () => refreshing ?? Promise.resolve(held.accessToken);

  function refresh(rejectedToken: string): Promise<string> {
    if (rejectedToken === held.accessToken) {
      refreshing ??= rotate().finally(() => (refreshing = undefined));
    }
    return accessToken();
  }

  return {
    accessToken,
    refresh,
    async call(endpoint, input) {
      const token = await accessToken();
      try {
        return await http.send(endpoint, input, token);
      } catch (error) {
        if (!isRefusal(error, 'UNAUTHORIZED')) throw error;
        return http.send(endpoint, input, await refresh(token)).catch(expireIfRefused);
      }
    },
  };
}
