import type { NotificationAndroid, NotificationSettings } from '@notifee/react-native';
import type { Note, Notifications } from '@waxwing/client/notifications/parts';
import { escape } from 'es-toolkit';
import type { Notifee } from './notifee';

/** notifee reads every text as HTML on Android. */
async function forAndroid({ library, inChannel }: Notifee, note: Note) {
  const { AndroidCategory, AndroidImportance, AndroidStyle, AndroidVisibility } = library;
  const { id, title, summary, silent } = note;
  const lines = note.lines.map(escape);
  const android: NotificationAndroid = {
    ...(await inChannel('messages', { importance: AndroidImportance.HIGH, sound: 'default' })),
    category: AndroidCategory.MESSAGE,
    visibility: AndroidVisibility.PRIVATE,
    onlyAlertOnce: silent,
    showTimestamp: true,
    pressAction: { id: 'default' },
    ...(summary && { style: { type: AndroidStyle.INBOX, lines, summary } }),
  };
  return { id, title: escape(title), body: lines.at(-1), android };
}

function forIos({ id, title, lines, summary, silent }: Note) {
  const ios = silent ? ({ interruptionLevel: 'passive' } as const) : { sound: 'default' };
  return { id, title, ...(summary && { subtitle: summary }), body: lines.join('\n'), ios };
}

export function createNotifications(
  notifee: Notifee,
  isIos: boolean,
  openApp: () => Promise<void>,
): Notifications {
  const { library, api, onPress } = notifee;
  const allows = ({ authorizationStatus }: NotificationSettings) =>
    authorizationStatus >= library.AuthorizationStatus.AUTHORIZED;

  return {
    async show(note) {
      await api.displayNotification(isIos ? forIos(note) : await forAndroid(notifee, note));
    },
    dismiss: (id) => api.cancelDisplayedNotification(id),
    shownIds: async () =>
      (await api.getDisplayedNotifications()).flatMap(
        ({ id, notification }) => notification.id ?? id ?? [],
      ),
    onOpen: (listener) => onPress(({ id }) => listener(id)),
    areAllowed: async () => allows(await api.getNotificationSettings()),
    askToAllow: async () => allows(await api.requestPermission()),
    // notifee's own does nothing on iOS.
    openSettings: () => (isIos ? openApp() : api.openNotificationSettings()),
  };
}
