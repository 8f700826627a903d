import { useQuery } from '@tanstack/react-query';
import { readReceiptsSetting } from '@waxwing/client/conversations/receipt-setting';
import { pins } from '@waxwing/client/devices/pins';
import { useClient, useMessenger } from '../hooks/services';
import { useAction } from '../hooks/use-action';
import { useLocalQuery } from '../hooks/use-local-query';
import { useMyBadge } from './billing';

/** Brings `useAccount` up to date with the server. Offline, the saved account stands. */
export function useAccountRefresh() {
  const { refreshAccount } = useClient();
  const badge = useMyBadge();
  useQuery({ queryKey: ['account', badge], queryFn: () => refreshAccount().then(() => null) });
}

export const useFingerprint = () =>
  useLocalQuery({
    key: ['fingerprint'],
    shelves: [pins],
    read: ({ devices }) => devices.fingerprint(),
  });

export function useReadReceipts() {
  const { receipts } = useMessenger();
  const { data } = useLocalQuery({
    key: ['read-receipts'],
    shelves: [readReceiptsSetting],
    read: receipts.sharesReading,
  });
  const { run } = useAction(receipts.shareReading);
  return { areOn: data, turn: run };
}
