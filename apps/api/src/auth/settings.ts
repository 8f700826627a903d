import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Only a service on this machine may be handed codes in the clear. */
export const isLoopback = (url: URL) => LOOPBACK_HOSTS.includes(url.hostname);

export const authSettings = {
  /** Signs tokens and keys the hashes of codes. Changing it signs every device out. */
  AUTH_SECRET: z.string().min(32, 'must be at least 32 random characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  /** Without a gateway, people sign in by e-mail only. */
  SMS_GATEWAY_URL: z
    .url({ protocol: /^https?$/, error: 'must be an https:// address', abort: true })
    .refine((url) => url.startsWith('https:') || isLoopback(new URL(url)), 'must use https')
    .optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
};

export type AuthSettings = z.infer<z.ZodObject<typeof authSettings>>;
