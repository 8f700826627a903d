import { createNodePrimitives } from '@waxwing/crypto/node-primitives';
import nodeCrypto from 'node:crypto';

export const primitives = createNodePrimitives(nodeCrypto);
