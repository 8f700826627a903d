import type { Push } from '@waxwing/client/push/parts';
import { Refusal } from '@waxwing/shared/errors';
import { pushMessage } from '@waxwing/shared/push/message';
import { pushToken, type PushToken } from '@waxwing/shared/push/token';
import { SECOND_MS } from '@waxwing/shared/time';
import { withTimeout } from 'es-toolkit';
import type { NativePushEvent, Spec } from './specs/NativePush';

/** Neither system answers at all while it cannot reach its push service. */
const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;

export function createPush(native: Spec, channel: PushToken['channel']): Push {
  function onEvent(listener: (event: NativePushEvent) => void) {
    const subscription = native.onEvent(listener);
    return () => subscription.remove();
  }

  return {
    async register(serverKey) {
      const token = await withTimeout(() => native.requestToken(serverKey), TOKEN_TIMEOUT_MS).catch(
        () => Promise.reject(new Refusal('UNREACHABLE')),
      );
      // A distributor may give an endpoint without TLS, which is as good as none.
      return pushToken.safeParse({ channel, ...token }).data;
    },
    onMessage(listener) {
      const stop = onEvent((event) => {
        // Whatever a newer server means, fetching is the answer.
        if (event.type !== 'token') listener(pushMessage.catch({ type: 'silent' }).parse(event));
      });
      native.start();
      return stop;
    },
    onTokenChange: (listener) =>
      onEvent(({ type }) => {
        if (type === 'token') listener();
      }),
  };
}
