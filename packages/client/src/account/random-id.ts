import type { Primitives } from '@waxwing/crypto/primitives';
import { v4 as uuid } from 'uuid';

export const randomId = (primitives: Primitives) => uuid({ random: primitives.randomBytes(16) });
