import type { Profile } from '@waxwing/shared/accounts/profile';
import type { ContactState } from '@waxwing/shared/contacts/contact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { PersonName } from '../../components/PersonName';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { NextStep } from './NextStep';

interface PersonCardProps {
  person: Profile;
  /** Absent for someone who is not on my list. */
  state?: ContactState;
}

export function PersonCard({ person, state }: PersonCardProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <Avatar id={person.id} avatarId={person.avatarId} size="huge" />
      <View style={styles.names}>
        <PersonName person={person} variant="title" centered />
        <Text tone="quiet" selectable>
          {t('me.id', { publicId: person.publicId })}
        </Text>
        {state && state !== 'accepted' && (
          <Text role="status" variant="label" tone="accent" style={styles.state}>
            {t(`contacts.states.${state}`)}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        <NextStep person={person} state={state} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.l, paddingVertical: space.xl },
  names: { alignSelf: 'stretch', alignItems: 'center', gap: space.xs },
  state: { paddingTop: space.xs },
  buttons: { alignSelf: 'stretch', gap: space.s, paddingTop: space.s },
});
