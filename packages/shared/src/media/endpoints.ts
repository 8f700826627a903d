import { z } from 'zod';
import { account } from '../accounts/profile';
import { defineEndpoint, type Rate } from '../contracts';
import { bytesUpTo, count, nothing, uuid } from '../fields';
import { HOUR_MS, MINUTE_MS } from '../time';
import { MAX_AVATAR_BYTES, MAX_PARTS, MAX_SEALED_PART_BYTES } from './limits';

const PER_ATTACHMENT: Rate = { count: 600, perMs: MINUTE_MS };

/** Up to 12 MB a second. */
const PER_PART: Rate = { count: 3000, perMs: MINUTE_MS };

/** An attachment has the id of its message. */
const named = z.object({ id: uuid });
const part = named.extend({ position: z.coerce.number<number>().pipe(count.lt(MAX_PARTS)) });
const sealedPart = bytesUpTo(MAX_SEALED_PART_BYTES);
const avatar = bytesUpTo(MAX_AVATAR_BYTES);

/** Starts an upload or resumes it: the answer names the parts that the server already holds. */
export const beginUpload = defineEndpoint({
  method: 'PUT',
  path: '/attachments/:id',
  input: named.extend({ conversationId: uuid, partCount: z.int().min(1).max(MAX_PARTS) }),
  output: z.object({ held: z.array(count) }),
  rate: PER_ATTACHMENT,
});

export const uploadPart = defineEndpoint({
  method: 'PUT',
  path: '/attachments/:id/parts/:position',
  input: part.extend({ bytes: sealedPart }),
  output: nothing,
  binary: 'input',
  rate: PER_PART,
  maxBodyBytes: MAX_SEALED_PART_BYTES,
});

export const downloadPart = defineEndpoint({
  method: 'GET',
  path: '/attachments/:id/parts/:position',
  input: part,
  output: sealedPart,
  binary: 'output',
  rate: PER_PART,
});

export const withdrawAttachment = defineEndpoint({
  method: 'DELETE',
  path: '/attachments/:id',
  input: named,
  output: nothing,
  rate: PER_ATTACHMENT,
});

const AVATAR_CHANGES: Rate = { count: 60, perMs: HOUR_MS };

export const setAvatar = defineEndpoint({
  method: 'PUT',
  path: '/me/avatar',
  input: z.object({ bytes: avatar }),
  output: account,
  binary: 'input',
  rate: AVATAR_CHANGES,
  maxBodyBytes: MAX_AVATAR_BYTES,
});

export const removeAvatar = defineEndpoint({
  method: 'DELETE',
  path: '/me/avatar',
  input: nothing,
  output: account,
  rate: AVATAR_CHANGES,
});

export const getAvatar = defineEndpoint({
  method: 'GET',
  path: '/avatars/:avatarId',
  input: z.object({ avatarId: z.string() }),
  output: avatar,
  binary: 'output',
  rate: PER_PART,
});
