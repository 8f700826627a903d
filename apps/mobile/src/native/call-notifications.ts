import type { CallDisplay, DisplayedCall } from '@waxwing/client/notifications/parts';
import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import { escape } from 'es-toolkit';
import type { Notifee } from './notifee';
import type { Spec } from './specs/NativeCallScreenAndroid';

const RINGTONE = 'content://settings/system/ringtone';
const IN_CALL_SCREEN = { launchActivity: 'app.waxwing.calls.CallActivity' };

type LabelFor = (button: 'accept' | 'decline' | 'end') => string;

const noteId = (stage: DisplayedCall['stage'], callId: string) => `${stage}/${callId}`;

const headingOf = ({ id, stage, title, text }: DisplayedCall) => ({
  id: noteId(stage, id),
  title: escape(title),
  body: escape(text),
});

async function ring({ library, api, inChannel }: Notifee, labelFor: LabelFor, call: DisplayedCall) {
  const { AndroidCategory, AndroidImportance, AndroidVisibility } = library;
  await api.displayNotification({
    ...headingOf(call),
    android: {
      ...(await inChannel('ringing', { importance: AndroidImportance.HIGH, sound: RINGTONE })),
      category: AndroidCategory.CALL,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      loopSound: true,
      // In case the app is killed while it rings.
      timeoutAfter: RING_TIMEOUT_MS,
      fullScreenAction: { id: 'show', ...IN_CALL_SCREEN },
      pressAction: { id: 'show', ...IN_CALL_SCREEN },
      actions: [
        { title: labelFor('decline'), pressAction: { id: 'end' } },
        { title: labelFor('accept'), pressAction: { id: 'accept', ...IN_CALL_SCREEN } },
      ],
    },
  });
}

async function serve(
  { library, api, inChannel }: Notifee,
  labelFor: LabelFor,
  call: DisplayedCall,
) {
  const { AndroidCategory, AndroidForegroundServiceType: Type, AndroidImportance } = library;
  await api.displayNotification({
    ...headingOf(call),
    android: {
      ...(await inChannel('ongoing', { importance: AndroidImportance.LOW })),
      category: AndroidCategory.CALL,
      ongoing: true,
      autoCancel: false,
      asForegroundService: true,
      foregroundServiceTypes: [
        Type.FOREGROUND_SERVICE_TYPE_PHONE_CALL,
        Type.FOREGROUND_SERVICE_TYPE_MICROPHONE,
        ...(call.video ? [Type.FOREGROUND_SERVICE_TYPE_CAMERA] : []),
      ],
      pressAction: { id: 'show', ...IN_CALL_SCREEN },
      actions: [{ title: labelFor('end'), pressAction: { id: 'end' } }],
    },
  });
}

/** Android's display of a call: a full-screen notification, and then a foreground service. */
export function createCallNotifications(
  notifee: Notifee,
  screen: Spec,
  labelFor: LabelFor,
): CallDisplay {
  const { api, onPress } = notifee;
  const stopRinging = (callId: string) => api.cancelNotification(noteId('ringing', callId));
  let shownId: string | undefined;
  let endServiceTask: (() => void) | undefined;
  api.registerForegroundService(async () => {
    if (shownId) await new Promise<void>((resolve) => (endServiceTask = resolve));
  });

  return {
    async show(call) {
      const { id, stage, appIsActive } = call;
      shownId = id;
      // The call screen rings by itself.
      if (stage === 'ringing' && !appIsActive) return ring(notifee, labelFor, call);
      await stopRinging(id);
      // Android kills an app that asks for a microphone or camera service from the background.
      if (stage === 'ongoing' && appIsActive) await serve(notifee, labelFor, call);
    },
    async end(callId) {
      await stopRinging(callId);
      if (callId !== shownId) return;
      shownId = undefined;
      screen.close();
      endServiceTask?.();
      await api.stopForegroundService();
    },
    onAction: (listener) =>
      onPress(({ id, action }) => {
        const [, callId] = id.split('/');
        if (!callId || (action !== 'accept' && action !== 'end')) return;
        listener({ callId, action });
      }),
    fullScreen: {
      isAllowed: () => screen.isAllowed(),
      openSettings: () => screen.openSettings(),
      close: () => screen.close(),
    },
  };
}
