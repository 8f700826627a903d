import { z } from 'zod';

/** Lower case only, so that equal ids are equal strings. Some ids are hashes, with no version. */
export const uuid = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lower-case UUID');

export const count = z.int().nonnegative();

export const timestamp = z.int().nonnegative();

export const nothing = z.object({});

const base64Length = (bytes: number) => Math.ceil(bytes / 3) * 4;

export const base64UpTo = (maxBytes: number) => z.base64().max(base64Length(maxBytes));

export const base64Of = (bytes: number) => z.base64().length(base64Length(bytes));
