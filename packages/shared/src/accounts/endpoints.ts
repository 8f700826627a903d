import { z } from 'zod';
import { defineEndpoint } from '../contracts';
import { base64Of, nothing, uuid } from '../fields';
import { HOUR_MS, MINUTE_MS } from '../time';
import { signedDeviceList } from './device-list';
import { account, whoCanAddMe } from './profile';
import { typedText } from './typed';

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

export const codeRequest = z.object({
  address: typedText,
  /** What to word the mail or text in. It is not stored, and one that we lack means English. */
  language: z.string().max(35).optional(),
  /** Random, and sent again with the code, so that nobody else can replace it or guess at it. */
  askerId: uuid.optional(),
});
export type CodeRequest = z.infer<typeof codeRequest>;

export const requestCode = defineEndpoint({
  method: 'POST',
  path: '/auth/request-code',
  input: codeRequest,
  output: nothing,
  rate: { count: 20, perMs: HOUR_MS },
});

/** Starts a session that can do nothing but `registerDevice`. */
export const verifyCode = defineEndpoint({
  method: 'POST',
  path: '/auth/verify',
  input: codeRequest.extend({
    code: typedText,
    /** Random. A repeat after a lost answer carries the same, and is no second use of the code. */
    attemptId: uuid.optional(),
  }),
  output: tokens.extend({ userId: uuid, sessionId: uuid }),
  rate: { count: 100, perMs: HOUR_MS },
});
export type Verified = z.infer<typeof verifyCode.output>;

export const refreshTokens = defineEndpoint({
  method: 'POST',
  path: '/auth/refresh',
  input: z.object({
    refreshToken: z.string().max(2048),
    /** Random, and saved before it is sent: it tells a repeat from the use of a stolen token. */
    rotationId: uuid,
  }),
  output: tokens,
  rate: { count: 240, perMs: MINUTE_MS },
});

/** Ties the session to a device: one that the account lists, its first, or one that starts over. */
export const registerDevice = defineEndpoint({
  method: 'POST',
  path: '/devices',
  input: z.object({
    /** The list of this device alone, which becomes the root if a chain starts here. */
    list: signedDeviceList,
    /** The device's signature over the session's id. */
    proof: base64Of(64),
    startOver: z.boolean(),
  }),
  output: account,
  rate: { count: 30, perMs: HOUR_MS },
});

export const getAccount = defineEndpoint({
  method: 'GET',
  path: '/me',
  input: nothing,
  output: account,
  rate: { count: 120, perMs: MINUTE_MS },
});

export const updateAccount = defineEndpoint({
  method: 'PATCH',
  path: '/me',
  input: z.strictObject({ nickname: typedText, publicId: typedText, whoCanAddMe }).partial(),
  output: account,
  // Low, because a new name goes to every contact and a refused ID shows that it is taken.
  rate: { count: 60, perMs: HOUR_MS },
});
export type AccountChanges = z.infer<typeof updateAccount.input>;

export const getDeviceLists = defineEndpoint({
  method: 'GET',
  path: '/users/:userId/device-lists',
  input: z.object({ userId: uuid }),
  output: z.object({ lists: z.array(signedDeviceList) }),
  rate: { count: 1200, perMs: MINUTE_MS },
});
