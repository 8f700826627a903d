import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { isPassing } from '@waxwing/client/faults';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useMessenger } from '../../hooks/services';
import { describeError } from '../../i18n/describe-error';
import { FoundPerson } from '../contacts/FoundPerson';

/** Someone's ID, opened as a link. It sends no request until that is asked for. */
export function IdLinkScreen({ route }: StaticScreenProps<{ publicId: string }>) {
  const { t } = useTranslation();
  const { contacts } = useMessenger();
  const { publicId } = route.params;
  const query = useQuery({
    queryKey: ['found', publicId],
    queryFn: () => contacts.find(publicId),
    // Look-ups are rate-limited, so one visit makes one.
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <Screen padded header={<AppBar title={t('contacts.add')} />}>
      {query.error && !isPassing(query.error) ? (
        <EmptyState
          icon="person"
          title={t('me.id', { publicId })}
          message={describeError(t, query.error)}
        />
      ) : (
        <Loaded query={query}>{(person) => <FoundPerson person={person} />}</Loaded>
      )}
    </Screen>
  );
}
