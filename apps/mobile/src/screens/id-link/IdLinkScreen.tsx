import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useMessenger } from '../../hooks/services';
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
      <Loaded query={query} refused={{ icon: 'person', title: t('me.id', { publicId }) }}>
        {(person) => <FoundPerson person={person} />}
      </Loaded>
    </Screen>
  );
}
