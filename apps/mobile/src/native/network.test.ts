import { expect, test, vi } from 'vitest';
import { createNetwork } from './network';

function setUp() {
  const unsubscribe = vi.fn();
  const netInfo = {
    configure: vi.fn(),
    refresh: vi.fn(),
    addEventListener: vi.fn(() => unsubscribe),
  };
  const appState = { addEventListener: vi.fn() };
  const heard = [];
  const stop = createNetwork(netInfo, appState).watch((online) => heard.push(online));
  const report = (isConnected) => netInfo.addEventListener.mock.lastCall[0]({ isConnected });
  const enter = appState.addEventListener.mock.lastCall[1];
  return { netInfo, unsubscribe, heard, stop, report, enter };
}

test('no outside address is probed', () => {
  const [settings] = setUp().netInfo.configure.mock.lastCall;
  expect(settings.reachabilityShouldRun()).toBe(false);
});

test('only changes are passed on, and an unknown state counts as online', () => {
  const { heard, report } = setUp();
  [null, true, false, false, true].forEach(report);
  expect(heard).toEqual([true, false, true]);
});

test('an answer that comes after stopping is dropped', () => {
  const { heard, report, stop, unsubscribe } = setUp();
  stop();
  report(true);
  expect(heard).toEqual([]);
  expect(unsubscribe).toHaveBeenCalledOnce();
});

test('the state is read again when the app comes back', () => {
  const { netInfo, enter } = setUp();
  enter('background');
  expect(netInfo.refresh).not.toHaveBeenCalled();
  enter('active');
  expect(netInfo.refresh).toHaveBeenCalledOnce();
});
