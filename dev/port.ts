import { z } from 'zod';
import { SetupError } from './setup-error';

export function readPort() {
  const port = z.coerce
    .number()
    .int()
    .min(0)
    .max(65_535)
    .safeParse(process.env.DEV_PORT || 5173);
  if (!port.success) throw new SetupError('DEV_PORT must be a port number, such as 5173.');
  return port.data;
}
