import { CryptoError } from '@waxwing/crypto/errors';
import { finishLink, takePiece } from '@waxwing/shared/devices/endpoints';
import { isRefusal } from '@waxwing/shared/errors';
import { pick } from 'es-toolkit';
import { handoverPiece, pieceLock } from '../devices/cargo';
import { discardUnfinished, unpack, type Heir } from '../devices/unpacking';
import { reportFault } from '../faults';
import { inheritanceSlot } from './link-records';
import type { SessionContext } from './session';
import { openSession } from './signed-in';
import type { ClientState, StateOf } from './state';

// The messenger starts only after the handover. What is sent meanwhile waits in the relay, and then
// lands on the history that it belongs to: an edit finds its message, and a wipe takes all of it.

type Inheriting = StateOf<'inheriting'>;

const heirOf = ({ parts }: SessionContext, { session, store, inheritance }: Inheriting): Heir => ({
  parts,
  store,
  identity: session.installation.identity,
  giverId: inheritance.giverId,
});

/** Goes on with the stages that have arrived whole. */
export async function settleIn(context: SessionContext, state: Inheriting): Promise<ClientState> {
  const { session, store, inheritance } = state;
  await discardUnfinished(heirOf(context, state), inheritance.progress);
  await store.write((tx) => tx.clear(inheritanceSlot));
  session.api.call(finishLink, {}).catch(reportFault);
  return openSession(context, session);
}

async function takeNext(context: SessionContext, state: Inheriting): Promise<ClientState> {
  const { key, nextPosition: position } = state.inheritance;
  const sealed = await state.session.api.call(takePiece, { position });
  const lock = pieceLock(key, position);
  const piece = await handoverPiece.open(context.parts.primitives, lock, sealed);
  if (piece.stage === 'end') return settleIn(context, state);

  await unpack(heirOf(context, state), piece);
  const progress = pick(piece, ['stage', 'done', 'total']);
  const inheritance = { ...state.inheritance, nextPosition: position + 1, progress };
  await state.store.write((tx) => tx.put(inheritanceSlot, inheritance));
  return { ...state, inheritance };
}

export const lookForPiece = (context: SessionContext, state: Inheriting) =>
  takeNext(context, state).catch((error: unknown): ClientState => {
    if (isRefusal(error, 'PIECE_NOT_READY')) return state;
    const isFinal = error instanceof CryptoError || isRefusal(error, 'HANDOVER_ENDED');
    if (isFinal) return { ...state, brokenOff: true };
    throw error;
  });
