import type { z } from 'zod';

// Everything that crosses the wire is declared once with one of these, and both sides take their
// types, checks and limits from the declaration.

export interface Rate {
  count: number;
  perMs: number;
}

interface Exchange<Input extends z.ZodType, Output extends z.ZodType> {
  input: Input;
  output: Output;
  /** Per account, or per network address where nobody is signed in. */
  rate: Rate;
}

/** An HTTP route. Input fills the path's `:names`; the rest is the query of a GET, else the body. */
export interface Endpoint<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> extends Exchange<Input, Output> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  maxBodyBytes?: number;
  /** Which body is raw bytes in place of JSON: the input's `bytes`, or the whole output. */
  binary?: 'input' | 'output';
}

/** A question asked over the socket and answered by one `reply` or `error` frame. */
export interface SocketRequest<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> extends Exchange<Input, Output> {
  name: string;
}

/** Something that the server says in a stream: stored, ordered among envelopes, and acked. */
export interface StreamEvent<Data extends z.ZodType = z.ZodType> {
  event: string;
  data: Data;
}

/** Something that the server says to whoever is connected, and never stores. */
export interface Notice<Data extends z.ZodType = z.ZodType> {
  notice: string;
  data: Data;
}

type Eventually<Value> = Value | Promise<Value>;

/** What a handler returns: the output, or anything at all where the output is `nothing`. */
export type Answer<Output extends z.ZodType> = Eventually<
  z.input<Output> extends Record<string, never> ? unknown : z.input<Output>
>;

export const DEFAULT_MAX_BODY_BYTES = 16 * 1024;

/** Holds a rekey of the largest group, at three values a seal. */
export const MAX_BODY_VALUES = 40_000;

export const BINARY_CONTENT_TYPE = 'application/octet-stream';

export const defineEndpoint = <Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
) => endpoint;

export const defineSocketRequest = <Input extends z.ZodType, Output extends z.ZodType>(
  request: SocketRequest<Input, Output>,
) => request;

export const defineEvent = <Data extends z.ZodType>(
  event: string,
  data: Data,
): StreamEvent<Data> => ({
  event,
  data,
});

export const defineNotice = <Data extends z.ZodType>(notice: string, data: Data): Notice<Data> => ({
  notice,
  data,
});

/** Lays an endpoint's input out as an HTTP request, in the shape that axios takes. */
export function requestFor<Input extends z.ZodType>(
  { method, path }: Endpoint<Input>,
  input: z.input<Input>,
) {
  const fields = new Map(Object.entries(input as Record<string, unknown>));
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(fields.get(name)));
    fields.delete(name);
    return value;
  });
  const rest = Object.fromEntries(fields);
  return method === 'GET' ? { method, url, params: rest } : { method, url, data: rest };
}
