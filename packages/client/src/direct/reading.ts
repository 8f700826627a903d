import { isListed, type DeviceChain } from '@waxwing/crypto/devices/chain';
import type { PublicDevice } from '@waxwing/crypto/devices/keys';
import { decode } from '@waxwing/crypto/encoding';
import { CryptoError } from '@waxwing/crypto/errors';
import type { StreamFrame } from '@waxwing/shared/relay/frames';
import type { Opened, TakeFrame } from '../messaging/channel';
import type { Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { askAgain, showGivenUp, takeAwaited, type Unopened } from './awaiting';
import type { DirectContext } from './context';
import { checkList } from './list-check';
import { isLetter, openCopy, type DirectEnvelope } from './open';
import { payload, type Payload } from './payload';
import { answerRequest } from './resends';

/** An envelope from a device that its account vouches for. */
interface Arrival {
  envelope: DirectEnvelope;
  device: PublicDevice;
  theirs: DeviceChain;
  mine: DeviceChain;
}

/** Unlike a ratchet message, a letter would open again if the server replayed it. */
const lettersRead: Shelf<string> = { name: 'direct-letters', keyOf: (key) => key };

const isDirect = (frame: StreamFrame): frame is DirectEnvelope =>
  frame.type === 'envelope' && frame.from !== undefined && frame.fromDevice !== undefined;

async function isFirstReading(tx: Transaction, deviceId: string, letterId: string) {
  const key = `${deviceId}/${letterId}`;
  if (await tx.get(lettersRead, key)) return false;
  tx.put(lettersRead, key);
  return true;
}

async function accept(
  direct: DirectContext,
  tx: Transaction,
  { envelope, device, theirs, mine }: Arrival,
  { to, fromList, toList, body }: Payload,
): Promise<Opened | undefined> {
  const { from } = envelope;
  const isMine = from === direct.identity.userId;
  if (!isMine) {
    if (to !== direct.identity.userId) return undefined;
    // A device that has since been replaced names its own chain, and that change is shown already.
    if (isListed(theirs, device.id)) {
      await checkList(direct, tx, { chatId: from, ownerId: from }, theirs.hashes, fromList);
    }
    await checkList(direct, tx, { chatId: from, ownerId: to }, mine.hashes, toList);
  }
  const chat = { kind: 'direct', id: isMine ? to : from } as const;
  const named = (id: string) => ({ id, fromDevice: device.id });
  if ('unopened' in body) await answerRequest(direct, tx, envelope, body.unopened);
  if ('givenUp' in body) await showGivenUp(direct, tx, chat, named(body.givenUp));
  if (!('content' in body)) return undefined;

  const original = body.replaces
    ? await takeAwaited(direct, tx, chat, named(body.replaces))
    : envelope;
  if (!original) return undefined;
  if (isLetter(envelope) && !(await isFirstReading(tx, device.id, original.id))) return undefined;
  return {
    id: original.id,
    sentAt: original.sentAt,
    conversation: chat,
    author: { mine: isMine, senderId: from },
    plaintext: body.content,
  };
}

async function identifySenders({ devices, identity }: DirectContext, page: readonly StreamFrame[]) {
  const arrivals = new Map<StreamFrame, Arrival>();
  for (const envelope of page.filter(isDirect)) {
    const device = await devices.writer(envelope.from, envelope.fromDevice, envelope.sentAt);
    if (!device || device.id === identity.deviceId) continue;
    const theirs = await devices.known(envelope.from);
    const mine = await devices.known(identity.userId);
    arrivals.set(envelope, { envelope, device, theirs, mine });
  }
  return arrivals;
}

export async function readPage(
  direct: DirectContext,
  page: readonly StreamFrame[],
): Promise<TakeFrame> {
  const arrivals = await identifySenders(direct, page);
  const askForAll = (tx: Transaction, unopened: Unopened[]) => askAgain(direct, tx, unopened);

  return async (tx, frame) => {
    const arrival = arrivals.get(frame);
    if (!arrival) return undefined;
    const { envelope, device } = arrival;
    const plaintext = await openCopy(direct, tx, device, envelope).catch((error: unknown) => {
      if (!(error instanceof CryptoError)) throw error;
    });
    if (plaintext) return accept(direct, tx, arrival, decode(payload, plaintext));

    // Asking for a request again could go back and forth without end.
    const { id, kind, from, fromDevice, sentAt } = envelope;
    const wasRequest = isLetter(envelope) && kind === 'receipt';
    if (!wasRequest) tx.gather(askForAll, { id, from, fromDevice, sentAt });
    return undefined;
  };
}
