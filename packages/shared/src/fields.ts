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

export const bytesUpTo = (maxBytes: number) =>
  z.custom<Uint8Array>(
    (value) => value instanceof Uint8Array && value.length > 0 && value.length <= maxBytes,
    `Expected 1 to ${maxBytes} bytes`,
  );
