import { z } from 'zod';

/** Lower case only, so that equal ids are equal strings. Some ids are hashes, with no version. */
export const uuid = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lower-case UUID');

export const count = z.int().nonnegative();

export const timestamp = z.int().nonnegative();

export const nothing = z.object({});

/** The one spelling of some bytes: with padding, and with no stray bits before it. */
const CANONICAL_BASE64 = /^[A-Za-z0-9+/]*(?:[AQgw]==|[AEIMQUYcgkosw048]=)?$/;

const decodedLength = (text: string) =>
  (text.length / 4) * 3 - Number(text.endsWith('=')) - Number(text.endsWith('=='));

const base64Between = (minBytes: number, maxBytes: number) =>
  z.string().refine(
    (text) => {
      const bytes = decodedLength(text);
      return (
        Number.isInteger(bytes) &&
        bytes >= minBytes &&
        bytes <= maxBytes &&
        CANONICAL_BASE64.test(text)
      );
    },
    `Expected base64 of ${minBytes === maxBytes ? '' : 'at most '}${maxBytes} bytes`,
  );

export const base64UpTo = (maxBytes: number) => base64Between(0, maxBytes);

export const base64Of = (bytes: number) => base64Between(bytes, bytes);

/** Far deeper than anything of ours, and far too shallow to overflow a stack. */
export const MAX_NESTING = 32;

const isContainer = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !ArrayBuffer.isView(value);

/** How many of `room` values are left after this one and all within it. Below zero, it stops. */
function roomAfter(value: unknown, room: number, depth: number): number {
  let left = room - 1;
  if (!isContainer(value)) return left;
  if (depth >= MAX_NESTING) return -1;
  for (const inner of Object.values(value)) {
    if (left < 0) break;
    left = roomAfter(inner, left, depth + 1);
  }
  return left;
}

/** Goes before a schema, which would otherwise take the time to fault each of a million values. */
export const valuesUpTo = (maxValues: number) =>
  z
    .unknown()
    .refine(
      (whole) => roomAfter(whole, maxValues, 0) >= 0,
      `Expected at most ${maxValues} values, nested at most ${MAX_NESTING} deep`,
    );

export const bytesUpTo = (maxBytes: number) =>
  z.custom<Uint8Array>(
    (value) => value instanceof Uint8Array && value.length > 0 && value.length <= maxBytes,
    `Expected 1 to ${maxBytes} bytes`,
  );
