import { useQuery } from '@tanstack/react-query';
import { isLive, type Call } from '@waxwing/client/calls/call';
import { liveCalls } from '@waxwing/client/calls/log';
import type { LoggedCall } from '@waxwing/shared/calls/events';
import { SECOND_MS } from '@waxwing/shared/time';
import { createStore, useStore } from 'zustand';
import { messengerOf, useClientState, useMessenger } from '../hooks/services';
import { useLocalQuery } from '../hooks/use-local-query';

/** Asking costs only those who look at the chat, where telling would cost all 10,000. */
const SIZE_FRESH_MS = 5 * SECOND_MS;

const whileSignedOut = createStore<Call | undefined>(() => undefined);

export function useCall<Slice>(select: (call: Call | undefined) => Slice) {
  return useStore(useClientState(messengerOf)?.calls.current ?? whileSignedOut, select);
}

export const useLiveCallIn = (chatId: string) =>
  useLocalQuery({
    key: ['live-call', chatId],
    shelves: [liveCalls],
    read: async ({ calls }) => (await calls.liveIn(chatId)) ?? null,
  }).data;

export function useCallSize(call: LoggedCall) {
  const { calls } = useMessenger();
  return useQuery({
    queryKey: ['call-size', call.id],
    queryFn: () => calls.sizeOf(call),
    refetchInterval: SIZE_FRESH_MS,
    gcTime: 0,
  }).data;
}

export const useIsInCallWith = (chatId: string) =>
  useCall((call) => isLive(call) && call?.chat.id === chatId);
