import { z } from 'zod';
import { defineEvent } from '../contracts';
import { uuid } from '../fields';

/** To the linking device. The new one has its own copy of all that follows this in the stream. */
export const deviceLinked = defineEvent('device.linked', z.object({ deviceId: uuid }));
