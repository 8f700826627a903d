import type * as Library from '@notifee/react-native';
import { reportFault } from '@waxwing/client/faults';
import { PLACEHOLDER_ID } from '@waxwing/shared/push/message';

export type Channel = 'messages' | 'ringing' | 'ongoing';

interface Press {
  id: string;
  action: string;
}

export type Notifee = ReturnType<typeof shareNotifee>;

/** notifee takes one background listener, which messages and calls have to share. */
export function shareNotifee(library: typeof Library, nameOf: (channel: Channel) => string) {
  const { default: api, EventType } = library;
  const listeners: ((press: Press) => void)[] = [];

  function tell({ notification, pressAction }: Library.EventDetail) {
    const press = { id: notification?.id ?? PLACEHOLDER_ID, action: pressAction?.id ?? 'default' };
    for (const listener of listeners) listener(press);
  }

  function hear({ type, detail }: Library.Event) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) tell(detail);
    return Promise.resolve();
  }

  api.onForegroundEvent((event) => void hear(event));
  api.onBackgroundEvent(hear);
  api.getInitialNotification().then((initial) => {
    if (initial) tell(initial);
  }, reportFault);

  return {
    library,
    api,
    onPress: (listener: (press: Press) => void) => void listeners.push(listener),
    /** The Android options that put a notification in a channel, which is made if it is new. */
    inChannel: async (id: Channel, settings: Omit<Library.AndroidChannel, 'id' | 'name'>) => {
      await api.createChannel({ id, name: nameOf(id), ...settings });
      return { channelId: id, smallIcon: 'ic_notification' };
    },
  };
}
