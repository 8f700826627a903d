import { createNodePrimitives, type CryptoModule } from '@waxwing/crypto/node-primitives';
import QuickCrypto from 'react-native-quick-crypto';

// The calls match Node's, but quick-crypto declares its own Buffer, Hash and KeyObject classes.
export const primitives = createNodePrimitives(QuickCrypto as unknown as CryptoModule);
