import type { PushMessage } from '@waxwing/shared/push/message';
import { SECOND_MS } from '@waxwing/shared/time';
import { delay } from 'es-toolkit';
import { createClient, type Client } from '../client';
import { reportFault } from '../faults';
import { CallAlerts } from '../notifications/call-alerts';
import type { Notifications, RingingParts, Wording } from '../notifications/parts';
import { Tray } from '../notifications/tray';
import type { ClientParts } from '../parts';
import type { Lifecycle, Push } from './parts';
import { createWakefulness, WIND_DOWN_MS } from './wakefulness';

/** With the time to wind down, within the 30 seconds that iOS gives a woken app. */
const FETCH_PATIENCE_MS = 20 * SECOND_MS;

export interface PhoneParts extends ClientParts, RingingParts {
  push: Push;
  lifecycle: Lifecycle;
  notifications: Notifications;
}

const whenStarted = ({ state }: Client) =>
  new Promise<void>((resolve) => {
    const stop = state.subscribe(({ status }) => {
      if (status === 'starting') return;
      stop();
      resolve();
    });
  });

function messengerIn({ state }: Client) {
  const present = state.getState();
  return present.status === 'signedIn' ? present.messenger : undefined;
}

/** A client that sleeps in the background, wakes for a push, notifies and rings, with no screen. */
export function createPhoneClient(parts: PhoneParts, wording: Wording) {
  const wakefulness = createWakefulness(parts.network, parts.lifecycle);
  const client = createClient({ ...parts, network: wakefulness.network });
  const tray = new Tray(parts.notifications, wakefulness, wording);
  const callAlerts = new CallAlerts(parts, wakefulness, wording);
  const started = whenStarted(client);

  client.state.subscribe(({ status }) => {
    if (status === 'starting') return;
    tray.follow(messengerIn(client)?.news);
    callAlerts.follow(messengerIn(client));
  });

  async function fetchAll() {
    await started;
    await messengerIn(client)?.caughtUp();
    await messengerIn(client)?.calls.refresh();
  }

  async function announce() {
    await fetchAll();
    await tray.retirePlaceholder();
  }

  async function answer(message: PushMessage) {
    const release = wakefulness.hold();
    const work = message.type === 'call' ? fetchAll() : announce();
    await Promise.race([work.catch(reportFault), delay(FETCH_PATIENCE_MS)]);
    if (message.type === 'call') callAlerts.endUnlessLive(message.callId);
    setTimeout(release, WIND_DOWN_MS);
  }

  parts.push.onMessage((message) => void answer(message));
  parts.lifecycle.watch((presence) => {
    callAlerts.update();
    if (presence === 'active') announce().catch(reportFault);
  });
  return client;
}
