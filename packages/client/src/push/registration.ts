import {
  getPushKey,
  MAX_MUTED_CHATS,
  registerPush,
  type PushRegistration,
} from '@waxwing/shared/push/endpoints';
import type { PushToken } from '@waxwing/shared/push/token';
import { Mutex } from 'async-mutex';
import { isEqual, sortBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { conversations, isMuted } from '../conversations/shelves';
import type { Core } from '../core';
import type { Push } from './parts';

async function readMutes({ store, now }: Core) {
  const mutes = (await store.list(conversations, { descending: true }))
    .filter((conversation) => isMuted(conversation, now()))
    .slice(0, MAX_MUTED_CHATS)
    .map(({ id, mutedUntil = 0 }) => ({ chatId: id, until: mutedUntil }));
  return sortBy(mutes, ['chatId']);
}

function keepRegistered(core: Core, push: Push, onAnswer: (reachable: boolean) => void) {
  const { api, socket, inbox, history, signal, inBackground } = core;
  const inTurn = new Mutex();
  let token: PushToken | undefined;
  let mutes: PushRegistration['mutes'] | undefined;
  let told: PushRegistration | undefined;

  async function tellServer() {
    if (socket.connection.getState().status !== 'online') return;
    // A phone that had no channel is asked again, since its owner may have installed one.
    token ??= await push.register((await api.call(getPushKey, {})).serverKey);
    mutes ??= await readMutes(core);
    const registration = { token, mutes };
    if (isEqual(registration, told)) return;
    onAnswer((await api.call(registerPush, registration)).reachable);
    told = registration;
  }

  const revise = (forget?: () => void) =>
    inBackground(
      inTurn.runExclusive(() => {
        forget?.();
        return tellServer();
      }),
    );

  inbox.events.on('caughtUp', () => revise());
  history.muted.listen((tx) => tx.afterCommit(() => revise(() => (mutes = undefined))));
  signal.addEventListener(
    'abort',
    push.onTokenChange(() => revise(() => (token = undefined))),
  );
}

/** Keeps the server told where to wake this device, and for which chats not to. */
export function registerForPush(core: Core) {
  const reach = createStore<{ reachable?: boolean }>(() => ({}));
  const { push } = core.parts;
  if (push) keepRegistered(core, push, (reachable) => reach.setState({ reachable }));
  return reach;
}
