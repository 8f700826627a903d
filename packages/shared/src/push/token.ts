import { z } from 'zod';

const deviceToken = z.string().regex(/^[0-9a-f]{64,200}$/, 'Expected a device token in hex');

const base64url = (length: number) =>
  z.string().regex(new RegExp(`^[\\w-]{${length}}$`), `Expected ${length} characters of base64url`);

const apnsToken = z.object({
  channel: z.literal('apns'),
  address: deviceToken,
  /** Absent where CallKit may not be used. A call then comes as an alert. */
  voipAddress: deviceToken.optional(),
  /** A debug build's tokens are known only to Apple's sandbox. */
  sandbox: z.boolean(),
});
export type ApnsToken = z.infer<typeof apnsToken>;

const webPushToken = z.object({
  channel: z.literal('webPush'),
  address: z.string().regex(/^https:\/\/[!-~]{1,992}$/, 'Expected an https address'),
  publicKey: base64url(87),
  authSecret: base64url(22),
});
export type WebPushToken = z.infer<typeof webPushToken>;

/** Where one installation of the app can be woken. */
export const pushToken = z.discriminatedUnion('channel', [apnsToken, webPushToken]);
export type PushToken = z.infer<typeof pushToken>;
