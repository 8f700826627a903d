import { decode, encode } from '@waxwing/crypto/encoding';
import { timestamp } from '@waxwing/shared/fields';
import { sendSignal, signalSent } from '@waxwing/shared/messages/signals';
import { SECOND_MS } from '@waxwing/shared/time';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../core';
import type { Devices } from '../devices/devices';
import { openSignal, sealSignal } from '../direct/signals';
import type { ConversationRef } from '../messaging/channel';
import type { Receipts } from './receipts';

const TOPIC = 'typing';

/** More often costs battery; less often leaves the sign up long after the typing has stopped. */
const ANNOUNCE_EVERY_MS = 3 * SECOND_MS;
const SHOWN_FOR_MS = 2 * ANNOUNCE_EVERY_MS;

/** Who is typing, in direct chats only. Who hides their reading hides this too, and sees none. */
export function createTyping(core: Core, devices: Devices, receipts: Receipts) {
  const { socket, history, now, inBackground } = core;
  const context = { ...core, devices };
  const typists = createStore<readonly string[]>(() => []);
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const announcedAt = new Map<string, number>();

  function show(userId: string, isTyping: boolean) {
    clearTimeout(timers.get(userId));
    if (isTyping)
      timers.set(
        userId,
        setTimeout(() => show(userId, false), SHOWN_FOR_MS),
      );
    else timers.delete(userId);
    typists.setState([...timers.keys()], true);
  }

  async function hear(sealed: z.output<typeof signalSent.data>) {
    if (!(await receipts.sharesReading())) return;
    const typedAt = decode(timestamp, await openSignal(context, TOPIC, sealed));
    if (now() - typedAt < SHOWN_FOR_MS) show(sealed.from, true);
  }

  async function tell(userId: string) {
    if (!(await receipts.sharesReading())) return;
    const copies = await sealSignal(context, userId, TOPIC, encode(now()));
    await socket.request(sendSignal, { userId, copies });
  }

  socket.onNotice(signalSent, (sealed) => inBackground(hear(sealed)));
  history.changed.listen((tx, { id }, { before, after }) => {
    if (before) return;
    if (after?.mine) announcedAt.delete(id);
    else if (timers.has(id)) tx.afterCommit(() => show(id, false));
  });

  return {
    /** The accounts that are typing to me now. */
    typists,

    /** For every keystroke. */
    announce({ kind, id }: ConversationRef) {
      if (kind !== 'direct' || now() - (announcedAt.get(id) ?? 0) < ANNOUNCE_EVERY_MS) return;
      announcedAt.set(id, now());
      inBackground(tell(id));
    },
  };
}
