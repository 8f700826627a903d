import type { CallDisplay } from '@waxwing/client/notifications/parts';
import type { Spec } from './specs/NativeCallKitIOS';

export const createCallKit = (native: Spec): CallDisplay => ({
  show({ id, stage, title, video, muted }) {
    if (stage === 'ringing') native.ring(id, title, video);
    else native.answer(id, muted);
    return Promise.resolve();
  },
  end(callId) {
    native.end(callId);
    return Promise.resolve();
  },
  onAction(listener) {
    native.onAction(listener);
    native.start();
  },
});
