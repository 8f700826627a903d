import { attempt } from 'es-toolkit';
import { z } from 'zod';

/** A setting that a function reads. What it throws is not shown, since it may quote a secret. */
export const readBy = <Value>(read: (text: string) => Value, message: string) =>
  z
    .string()
    .transform((text): unknown => attempt(() => read(text))[1])
    .pipe(z.custom<Value>((value) => value !== null, message));
