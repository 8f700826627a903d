import { useQuery } from '@tanstack/react-query';
import { foldForSearch } from '@waxwing/shared/messages/search-text';
import { uniq, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useMessenger } from '../hooks/services';
import { useLocalQuery } from '../hooks/use-local-query';

/** Far enough back to hold whoever is in the present conversation. */
const RECENT_MESSAGES = 200;
const MAX_CANDIDATES = 20;

const useRecentSpeakers = (groupId: string) =>
  useLocalQuery({
    key: ['speakers', groupId],
    shelves: [],
    async read({ messages, groups }) {
      const recent = await messages.page(groupId, { limit: RECENT_MESSAGES });
      const seatIds = uniq(recent.flatMap(({ mine, senderId }) => (mine ? [] : (senderId ?? []))));
      const profiles = await groups.profiles(groupId, seatIds);
      return seatIds.flatMap((seatId) => (profiles[seatId] ? { seatId, ...profiles[seatId] } : []));
    },
  }).data ?? [];

function useFirstMembers(groupId: string, search: string | undefined, enabled: boolean) {
  const { groups } = useMessenger();
  return useQuery({
    queryKey: ['first members', groupId, search],
    queryFn: () => groups.members.page(groupId, { search }),
    enabled,
  }).data;
}

/** Matches on the phone, since the name is part of a message. Only `askServer` sends it. */
export function useMentionable(groupId: string, typed: string) {
  const [asked, setAsked] = useState<string>();
  const speakers = useRecentSpeakers(groupId);
  const listed = useFirstMembers(groupId, undefined, true);
  const found = useFirstMembers(groupId, asked, asked !== undefined);
  const members = [...(found?.members ?? []), ...(listed?.members ?? [])].filter(
    ({ mine }) => !mine,
  );
  const wanted = foldForSearch(typed);
  const mayBeOthers = listed?.nextOffset !== undefined && typed !== '' && typed !== asked;
  return {
    candidates: uniqBy([...speakers, ...members], ({ seatId }) => seatId)
      .filter(({ nickname }) => foldForSearch(nickname).includes(wanted))
      .slice(0, MAX_CANDIDATES),
    askServer: mayBeOthers ? () => setAsked(typed) : undefined,
  };
}
