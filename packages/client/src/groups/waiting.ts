import { Refusal } from '@waxwing/shared/errors';
import { MINUTE_MS } from '@waxwing/shared/time';
import { noop } from 'es-toolkit';
import { Alarm } from '../alarm';
import type { Core } from '../core';
import { groupRecords } from './shelves';

/** Room for a long backlog that must be read first. */
const PATIENCE_MS = MINUTE_MS;

/** For waits that would otherwise last as long as an outage, while a person watches a spinner. */
export async function whileOnline<Result>(
  { socket, signal }: Core,
  work: () => Promise<Result>,
): Promise<Result> {
  const isCutOff = () => signal.aborted || socket.connection.getState().status === 'offline';
  if (isCutOff()) throw new Refusal('UNREACHABLE');

  let giveUp = noop;
  const givenUp = new Promise<never>((_, reject) => {
    giveUp = () => reject(new Refusal('UNREACHABLE'));
  });
  const timer = setTimeout(giveUp, PATIENCE_MS);
  const unsubscribe = socket.connection.subscribe(() => {
    if (isCutOff()) giveUp();
  });
  signal.addEventListener('abort', giveUp);
  try {
    return await Promise.race([work(), givenUp]);
  } finally {
    clearTimeout(timer);
    unsubscribe();
    signal.removeEventListener('abort', giveUp);
  }
}

/** Waits until the stream has brought the log as far as `index`, or has ended for me. */
export async function logReaches(core: Core, groupId: string, index: number) {
  const { store } = core;
  const alarm = new Alarm();
  const unwatch = store.watch((shelfNames) => {
    if (shelfNames.includes(groupRecords.name)) alarm.ring();
  });
  try {
    for (;;) {
      alarm.reset();
      const record = await store.get(groupRecords, groupId);
      if (record && (record.ending ?? record.roster.index >= index)) return;
      await whileOnline(core, () => alarm.sleep());
    }
  } finally {
    unwatch();
  }
}
