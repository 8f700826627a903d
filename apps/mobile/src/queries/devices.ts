import { useQuery } from '@tanstack/react-query';
import { handoverSlot } from '@waxwing/client/devices/giving';
import { deviceNames } from '@waxwing/client/devices/names';
import { linkedElsewhere, pins } from '@waxwing/client/devices/pins';
import { useMessenger } from '../hooks/services';
import { useLocalQuery } from '../hooks/use-local-query';

export const useOwnDevices = () =>
  useLocalQuery({
    key: ['own-devices'],
    shelves: [pins, deviceNames],
    read: ({ ownDevices }) => ownDevices.list(),
  });

export const useNewlyLinkedCount = () =>
  useLocalQuery({
    key: ['newly-linked'],
    shelves: [linkedElsewhere],
    read: ({ ownDevices }) => ownDevices.countNewlyLinked(),
  }).data;

/** By device. Only the server knows, so offline there is none. */
export function useLastSeen(deviceIds: string[]) {
  const { ownDevices } = useMessenger();
  return useQuery({ queryKey: ['last-seen', deviceIds], queryFn: ownDevices.lastSeen }).data ?? {};
}

/** What this device is sending to one that it has just linked. */
export const useHandover = () =>
  useLocalQuery({
    key: ['handover'],
    shelves: [handoverSlot],
    read: async ({ ownDevices }) => (await ownDevices.handover()) ?? null,
  }).data;
