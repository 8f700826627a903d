import { expect, test, vi } from 'vitest';
import { createCallKit } from './call-kit';
import { createLifecycle } from './lifecycle';
import { createPush } from './push';

const CALL = { type: 'call', callId: '0b0e6c1e-5a57-4f7e-9f43-3f3b1f0c2d11' };
const KEYS = { publicKey: 'B'.repeat(87), authSecret: 'c'.repeat(22) };

/** Like the real ones, it holds its events back until it is started. */
function nativeModule(eventName, ...waiting) {
  const listeners = new Set();
  const emit = (event) => listeners.forEach((listener) => listener(event));
  return {
    emit,
    start: () => waiting.splice(0).forEach(emit),
    [eventName]: (listener) =>
      listeners.add(listener) && { remove: () => listeners.delete(listener) },
  };
}

const register = (channel, requestToken) => createPush({ requestToken }, channel).register('key');

test("each system's token is passed on with its channel", async () => {
  const apple = { address: 'ab'.repeat(32), voipAddress: 'cd'.repeat(32), sandbox: false };
  expect(await register('apns', async () => apple)).toEqual({ channel: 'apns', ...apple });
  const subscribe = async (key) => ({ address: `https://push.waxwing.test/${key}`, ...KEYS });
  expect(await register('webPush', subscribe)).toEqual({
    channel: 'webPush',
    ...(await subscribe('key')),
  });
});

test.each([null, { address: 'http://push.waxwing.test/1', ...KEYS }])(
  'with %o for a token, the phone has no channel',
  async (token) => {
    expect(await register('webPush', async () => token)).toBeUndefined();
  },
);

test('a service that fails or stays silent is unreachable, and not absent', async () => {
  vi.useFakeTimers();
  const answers = Promise.allSettled([
    register('apns', () => Promise.reject(new Error('no network'))),
    register('apns', () => new Promise(vi.fn())),
  ]);
  await vi.runAllTimersAsync();
  vi.useRealTimers();
  expect((await answers).map(({ reason }) => reason.code)).toEqual(['UNREACHABLE', 'UNREACHABLE']);
});

test('the push that started the app is heard, an unknown one fetches, and a new token is no push', () => {
  const native = nativeModule('onEvent', CALL);
  const push = createPush(native, 'apns');
  const [onMessage, onTokenChange] = [vi.fn(), vi.fn()];
  push.onTokenChange(onTokenChange);
  const stop = push.onMessage(onMessage);
  native.emit({ type: 'token' });
  native.emit({ type: 'newer' });
  stop();
  native.emit({ type: 'alert' });
  expect(onMessage.mock.calls).toEqual([[CALL], [{ type: 'silent' }]]);
  expect(onTokenChange).toHaveBeenCalledOnce();
});

test('CallKit hands over an early answer, and follows the call to its end', async () => {
  const early = { callId: CALL.callId, action: 'accept' };
  const native = {
    ...nativeModule('onAction', early),
    ring: vi.fn(),
    answer: vi.fn(),
    end: vi.fn(),
  };
  const display = createCallKit(native);
  const onAction = vi.fn();
  display.onAction(onAction);
  expect(onAction.mock.calls).toEqual([[early]]);

  const call = { id: CALL.callId, title: 'Ana', video: true, muted: false };
  await display.show({ ...call, stage: 'ringing' });
  await display.show({ ...call, stage: 'ongoing', muted: true });
  await display.end(call.id);
  expect(native.ring.mock.calls).toEqual([[call.id, 'Ana', true]]);
  expect(native.answer.mock.calls).toEqual([[call.id, true]]);
  expect(native.end.mock.calls).toEqual([[call.id]]);
});

test('an app whose state is not yet known counts as neither open nor asleep', () => {
  const appState = { currentState: 'unknown', addEventListener: vi.fn() };
  const listener = vi.fn();
  createLifecycle({}, appState, { registerHeadlessTask: vi.fn() }).watch(listener);
  ['active', 'background'].forEach(appState.addEventListener.mock.calls[0][1]);
  expect(listener.mock.calls.flat()).toEqual(['inactive', 'active', 'background']);
});
