import { attempt } from 'es-toolkit';
import { z } from 'zod';

/** A setting that a function reads. What it throws is not shown, since it may quote a secret. */
export const readBy = <Value>(read: (text: string) => Value, message: string) =>
  z.string().transform((text, context) => {
    const [, value] = attempt(() => read(text));
    if (value !== null) return value;
    context.addIssue(message);
    return z.NEVER;
  });
