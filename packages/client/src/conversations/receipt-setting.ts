import { deviceLinked } from '@waxwing/shared/devices/events';
import { z } from 'zod';
import type { Core } from '../core';
import { slot, type Reader } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { onceTimed } from './once-timed';
import { toOwnDevices } from './own-devices';

const settingContent = z.object({ type: z.literal('read-receipts'), shared: z.boolean() });

export const readReceiptsSetting = slot<boolean>('read-receipts');

/** The server's time for the choice that stands. */
const chosenAt = slot<number>('read-receipts/chosen-at');

export const sharesReading = async (reader: Reader) =>
  (await reader.get(readReceiptsSetting)) ?? true;

/** Answers with the way to turn read receipts on or off: here at once, then on all my devices. */
export function createReceiptSetting(core: Core) {
  const { store, outbox, handlers } = core;

  const announce = (tx: Transaction, shared: boolean) =>
    outbox.add<z.infer<typeof settingContent>>(tx, {
      ...toOwnDevices(core),
      lasting: true,
      content: { type: 'read-receipts', shared },
    });

  onceTimed(core, settingContent, async (tx, { shared }, { author, sentAt }) => {
    if (!author.mine || sentAt <= ((await tx.get(chosenAt)) ?? 0)) return;
    tx.put(readReceiptsSetting, shared);
    tx.put(chosenAt, sentAt);
  });

  // The handover carries the setting too, but the new device may skip that.
  handlers.onEvent(deviceLinked, async (tx) => {
    if (!(await sharesReading(tx))) await announce(tx, false);
  });

  return (shared: boolean) =>
    store.write(async (tx) => {
      tx.put(readReceiptsSetting, shared);
      await announce(tx, shared);
    });
}
