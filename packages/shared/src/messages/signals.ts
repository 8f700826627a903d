import { z } from 'zod';
import { MAX_DEVICES } from '../accounts/limits';
import { defineNotice, defineSocketRequest } from '../contracts';
import { base64UpTo, nothing, uuid } from '../fields';
import { MINUTE_MS } from '../time';

const MAX_SIGNAL_BYTES = 1024;

const ciphertext = base64UpTo(MAX_SIGNAL_BYTES);

/** Passes a sealed word to those of a contact's devices that are connected now. */
export const sendSignal = defineSocketRequest({
  name: 'signal.send',
  input: z.object({
    userId: uuid,
    copies: z.array(z.object({ to: uuid, ciphertext })).max(MAX_DEVICES),
  }),
  output: nothing,
  rate: { count: 120, perMs: MINUTE_MS },
});

export const signalSent = defineNotice(
  'signal',
  z.object({ from: uuid, fromDevice: uuid, ciphertext }),
);
