import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import type { PrekeyBundle } from '@waxwing/shared/direct/endpoints';
import { encode } from '../encoding';
import { CryptoError } from '../errors';
import { decrypt, encrypt, type OneUseKey } from '../labelled';
import { pad, unpad } from '../padding';
import type { Primitives } from '../primitives';
import { loadKeys } from '../stored-keys';
import { decodeHandshake, decodeMessage, encodeMessage, type Header } from './message';
import { initiate, respond, type Parties } from './pqxdh';
import { spendPrekeys, type PrekeyVault } from './prekeys';
import {
  initiatorRatchet,
  isExhausted,
  nextSendingKey,
  receivingKeyAt,
  responderRatchet,
  type Ratchet,
} from './ratchet';

/** Older sessions open what was on its way when both sides started at once, or one started anew. */
export const MAX_SESSIONS = 5;

const SALT_BYTES = 16;

interface Session {
  /** The base key, in base64. */
  id: string;
  ratchet: Ratchet;
  /** Held by the initiator until the first answer. */
  handshake?: string;
  /** The other side could not open what it sent, so it only opens from now on. */
  retired?: true;
}

/** What one device keeps about another. The first session, the last begun or heard from, sends. */
export type Sessions = readonly Session[];

export interface Sealed {
  ciphertext: Uint8Array;
  /** Salts the message key, so that not even a state restored from an old copy repeats a key. */
  nonce: Uint8Array;
}

const keyFor = (
  secret: Uint8Array,
  salt: Uint8Array,
  header: Header,
  context: unknown,
): OneUseKey => ({ secret, salt, label: 'direct message', context: [header, context] });

const putFirst = (sessions: Sessions, first: Session): Sessions =>
  [first, ...sessions.filter(({ id }) => id !== first.id)].slice(0, MAX_SESSIONS);

export const canSend = ([current]: Sessions): boolean =>
  current !== undefined && !current.retired && !isExhausted(current.ratchet);

export const retireSessions = (sessions: Sessions): Sessions =>
  sessions.map((session) => ({ ...session, retired: true }));

export async function beginSession(
  primitives: Primitives,
  sessions: Sessions,
  parties: Parties,
  bundle: PrekeyBundle,
): Promise<Sessions> {
  const { secret, handshake, baseKey, signedPrekey } = await initiate(primitives, parties, bundle);
  return putFirst(sessions, {
    id: toBase64(baseKey),
    ratchet: initiatorRatchet(secret, signedPrekey),
    handshake: toBase64(encode(handshake)),
  });
}

export async function sealMessage(
  primitives: Primitives,
  sessions: Sessions,
  context: unknown,
  plaintext: Uint8Array,
): Promise<{ sessions: Sessions; sealed: Sealed }> {
  const [session] = sessions;
  if (!session || !canSend(sessions)) throw new Error('Begin a session before sealing.');
  const { ratchet, position, messageKey } = await nextSendingKey(primitives, session.ratchet);
  const header: Header = {
    ...position,
    baseKey: fromBase64(session.id),
    handshake: session.handshake === undefined ? undefined : fromBase64(session.handshake),
  };
  const nonce = primitives.randomBytes(SALT_BYTES);
  const body = await encrypt(
    primitives,
    keyFor(messageKey, nonce, header, context),
    pad(plaintext),
  );
  return {
    sessions: putFirst(sessions, { ...session, ratchet }),
    sealed: { ciphertext: encodeMessage(header, body), nonce },
  };
}

async function acceptSession(
  primitives: Primitives,
  before: PrekeyVault,
  parties: Parties,
  { baseKey, ratchetKey, handshake: encoded }: Header,
) {
  if (!encoded) throw new CryptoError('no-session');
  const handshake = decodeHandshake(encoded);
  const { vault, ...prekeys } = spendPrekeys(before, toBase64(baseKey), handshake);
  const secret = await respond(primitives, parties, prekeys, baseKey, handshake);
  const signedPrekey = loadKeys(prekeys.signed.curveKeys);
  return { vault, ratchet: await responderRatchet(primitives, secret, signedPrekey, ratchetKey) };
}

export interface ReaderState {
  sessions: Sessions;
  vault: PrekeyVault;
}

/** Returns the very same vault unless the message began a session. */
export async function openMessage(
  primitives: Primitives,
  state: ReaderState,
  parties: Parties,
  context: unknown,
  { ciphertext, nonce }: Sealed,
): Promise<ReaderState & { plaintext: Uint8Array }> {
  const [header, body] = decodeMessage(ciphertext);
  const id = toBase64(header.baseKey);
  const known = state.sessions.find((session) => session.id === id);
  const { vault, ratchet: before } = known
    ? { vault: state.vault, ratchet: known.ratchet }
    : await acceptSession(primitives, state.vault, parties, header);
  const { ratchet, messageKey } = await receivingKeyAt(primitives, before, header);
  const padded = await decrypt(primitives, keyFor(messageKey, nonce, header, context), body);
  const sessions = putFirst(state.sessions, { id, ratchet, retired: known?.retired });
  return { sessions, vault, plaintext: unpad(padded) };
}
