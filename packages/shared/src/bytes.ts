export { fromBase64, fromBase64url, toBase64, toBase64url } from '@exodus/bytes/base64.js';
export { fromHex, toHex } from '@exodus/bytes/hex.js';
export { utf8toString as fromUtf8, utf8fromStringLoose as toUtf8 } from '@exodus/bytes/utf8.js';
