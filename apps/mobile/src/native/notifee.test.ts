import * as general from '@notifee/react-native/dist/types/Notification';
import * as android from '@notifee/react-native/dist/types/NotificationAndroid';
import { expect, test, vi } from 'vitest';
import { createCallNotifications } from './call-notifications';
import { shareNotifee } from './notifee';
import { createNotifications } from './notifications';

const { AuthorizationStatus, EventType } = general;
const NOTE = { id: 'direct/ana', title: 'A<n>a', lines: ['One', '<b>2</b> & 3'], silent: false };
const CALL = { id: 'c1', title: 'Ana', text: 'Call', stage: 'ringing', appIsActive: false };

function setUp(initial = null) {
  const shown = new Map();
  const cancel = async (id) => void shown.delete(id);
  const api = {
    onForegroundEvent: vi.fn(),
    onBackgroundEvent: vi.fn(),
    getInitialNotification: async () => initial,
    createChannel: vi.fn(),
    displayNotification: async (notification) => shown.set(notification.id, notification),
    getDisplayedNotifications: async () =>
      [...shown.values()].map((notification) => ({ notification })),
    cancelNotification: cancel,
    cancelDisplayedNotification: cancel,
    getNotificationSettings: vi.fn(),
    registerForegroundService: vi.fn(),
    stopForegroundService: vi.fn(),
  };
  const notifee = shareNotifee({ ...general, ...android, default: api }, String);
  const screen = { close: vi.fn() };
  return {
    api,
    shown,
    screen,
    onAndroid: createNotifications(notifee, false),
    onIos: createNotifications(notifee, true),
    calls: createCallNotifications(notifee, screen, String),
    fire: (type, id, action) =>
      api.onBackgroundEvent.mock.calls[0][0]({
        type,
        detail: { notification: { id }, pressAction: { id: action } },
      }),
  };
}

test("people's text stays text on both systems", async () => {
  const { onAndroid, onIos, shown } = setUp();
  await onAndroid.show({ ...NOTE, summary: '2 new messages' });
  const body = '&lt;b&gt;2&lt;/b&gt; &amp; 3';
  expect(shown.get(NOTE.id)).toMatchObject({
    title: 'A&lt;n&gt;a',
    body,
    android: { visibility: android.AndroidVisibility.PRIVATE, style: { lines: ['One', body] } },
  });
  await onIos.show(NOTE);
  expect(shown.get(NOTE.id)).toMatchObject({ title: 'A<n>a', body: 'One\n<b>2</b> & 3' });
});

test('a silent note replaces the last without a sound, until it is dismissed', async () => {
  const { onAndroid, onIos, shown } = setUp();
  await onAndroid.show({ ...NOTE, silent: true });
  expect(shown.get(NOTE.id).android.onlyAlertOnce).toBe(true);
  await onIos.show({ ...NOTE, silent: true });
  expect(shown.get(NOTE.id).ios).toEqual({ interruptionLevel: 'passive' });
  expect(await onIos.shownIds()).toEqual([NOTE.id]);
  await onIos.dismiss(NOTE.id);
  expect(await onIos.shownIds()).toEqual([]);
});

test('a tap is heard, also the one that started the app, and a swipe is not', async () => {
  const { onAndroid, fire } = setUp({ notification: { id: 'first' } });
  const onOpen = vi.fn();
  onAndroid.onOpen(onOpen);
  await fire(EventType.DISMISSED, 'swiped');
  await fire(EventType.PRESS, 'second', 'default');
  expect(onOpen.mock.calls.flat()).toEqual(['first', 'second']);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('the permission %s counts as %s', async (status, allowed) => {
  const { onIos, api } = setUp();
  api.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await onIos.areAllowed()).toBe(allowed);
});

test('a call rings full-screen with Decline and Accept, until its own screen shows', async () => {
  const { calls, shown, fire } = setUp();
  const onAction = vi.fn();
  calls.onAction(onAction);
  await calls.show(CALL);
  const [{ id, android: options }] = shown.values();
  expect(options).toMatchObject({
    category: 'call',
    loopSound: true,
    timeoutAfter: 45_000,
    fullScreenAction: { launchActivity: 'app.waxwing.calls.CallActivity' },
    actions: [{ title: 'decline' }, { title: 'accept' }],
  });
  for (const { pressAction } of [options, ...options.actions]) {
    await fire(EventType.ACTION_PRESS, id, pressAction.id);
  }
  expect(onAction.mock.calls.flat()).toEqual([
    { callId: 'c1', action: 'end' },
    { callId: 'c1', action: 'accept' },
  ]);
  await calls.show({ ...CALL, appIsActive: true });
  expect(shown.size).toBe(0);
});

test("a call's service starts only from the foreground, and takes the camera only in use", async () => {
  const { calls, shown } = setUp();
  const types = () =>
    [...shown.values()]
      .flatMap((notification) => notification.android.foregroundServiceTypes)
      .map((type) => android.AndroidForegroundServiceType[type].split('TYPE_')[1]);
  await calls.show({ ...CALL, stage: 'ongoing' });
  expect(types()).toEqual([]);
  await calls.show({ ...CALL, stage: 'ongoing', appIsActive: true });
  expect(types()).toEqual(['PHONE_CALL', 'MICROPHONE']);
  await calls.show({ ...CALL, stage: 'ongoing', appIsActive: true, video: true });
  expect(types()).toEqual(['PHONE_CALL', 'MICROPHONE', 'CAMERA']);
});

test("a call's end stops its service and closes its screen, and another's does not", async () => {
  const { calls, api, screen } = setUp();
  await calls.show({ ...CALL, stage: 'ongoing', appIsActive: true });
  const task = api.registerForegroundService.mock.calls[0][0]();
  await calls.end('another');
  expect(api.stopForegroundService).not.toHaveBeenCalled();
  await calls.end(CALL.id);
  await task;
  expect(api.stopForegroundService).toHaveBeenCalledOnce();
  expect(screen.close).toHaveBeenCalledOnce();
});
