import * as Notifee from '@notifee/react-native';
import { getI18n } from 'react-i18next';
import { AppRegistry, AppState, Linking, Platform } from 'react-native';
import { createCallKit } from './call-kit';
import { createCallNotifications } from './call-notifications';
import { createLifecycle } from './lifecycle';
import { shareNotifee } from './notifee';
import { createNotifications } from './notifications';
import { createPush } from './push';
import { nativeCallKit } from './specs/NativeCallKitIOS';
import { nativeCallScreen } from './specs/NativeCallScreenAndroid';
import { nativePush } from './specs/NativePush';

/** The parts through which the app works while it is off the screen. */
export function createBackgroundParts() {
  const isIos = Platform.OS === 'ios';
  const notifee = shareNotifee(Notifee, (channel) =>
    getI18n().t(`notifications.channels.${channel}`),
  );
  return {
    push: createPush(nativePush, isIos ? 'apns' : 'webPush'),
    lifecycle: createLifecycle(nativePush, AppState, AppRegistry),
    notifications: createNotifications(notifee, isIos, () => Linking.openSettings()),
    callDisplay: isIos
      ? createCallKit(nativeCallKit())
      : createCallNotifications(notifee, nativeCallScreen(), (button) =>
          getI18n().t(`calls.${button}`),
        ),
  };
}
