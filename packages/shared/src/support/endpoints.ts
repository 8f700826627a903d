import { z } from 'zod';
import { codeRequest, requestCode, verifyCode } from '../accounts/endpoints';
import { typedText } from '../accounts/typed';
import { defineEndpoint, type Rate } from '../contracts';
import { base64UpTo, nothing, uuid } from '../fields';
import { HOUR_MS } from '../time';
import { MAX_SCREENSHOT_BYTES } from './limits';
import { reportReason, reportTarget } from './report';

/** Holds the longest text, were it all family emoji. */
export const WORDS_BODY_BYTES = 128 * 1024;

/** Counts refused tries too. The daily limits count only what was kept. */
const TRIES: Rate = { count: 60, perMs: HOUR_MS };

export const getContactAddress = defineEndpoint({
  method: 'GET',
  path: '/contact-address',
  input: nothing,
  output: z.object({ email: z.string() }),
  rate: TRIES,
});

/** A repeat under the same id is kept once, here and in `sendReport`. */
export const sendFeedback = defineEndpoint({
  method: 'PUT',
  path: '/feedback/:id',
  input: z.strictObject({
    id: uuid,
    text: z.string(),
    /** A JPEG. */
    screenshot: base64UpTo(MAX_SCREENSHOT_BYTES).optional(),
    appVersion: z.string().regex(/^[\w.+() -]{1,40}$/, 'Expected a version such as 1.2.0'),
  }),
  output: nothing,
  rate: TRIES,
  maxBodyBytes: Math.ceil(MAX_SCREENSHOT_BYTES / 3) * 4 + WORDS_BODY_BYTES,
});
export type NewFeedback = z.infer<typeof sendFeedback.input>;

export const sendReport = defineEndpoint({
  method: 'PUT',
  path: '/reports/:id',
  input: z.strictObject({ id: uuid, target: reportTarget, reason: reportReason, text: z.string() }),
  output: nothing,
  rate: TRIES,
  maxBodyBytes: WORDS_BODY_BYTES,
});
export type NewReport = z.infer<typeof sendReport.input>;

export const enteredCode = codeRequest.extend({ code: typedText });
export type EnteredCode = z.infer<typeof enteredCode>;

export const requestDeletionCode = defineEndpoint({
  ...requestCode,
  path: '/deletion/request-code',
});

export const deleteAccountByCode = defineEndpoint({
  method: 'POST',
  path: '/deletion/confirm',
  input: enteredCode,
  output: z.object({ hadAccount: z.boolean() }),
  rate: verifyCode.rate,
});
