import type { Core } from '../core';

/** Answers with a way to wait until the device is connected and has all that the server held. */
export function followCatchingUp({ socket, inbox }: Core) {
  const waiting: (() => void)[] = [];
  let isLevel = false;
  socket.connection.subscribe(({ status }) => (isLevel &&= status === 'online'));
  inbox.events.on('caughtUp', () => {
    isLevel = socket.connection.getState().status === 'online';
    for (const resolve of waiting.splice(0)) resolve();
  });
  return async () => {
    if (!isLevel) await new Promise<void>((resolve) => waiting.push(resolve));
  };
}
