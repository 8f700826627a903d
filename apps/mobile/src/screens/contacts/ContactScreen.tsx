import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Acquaintance } from '@waxwing/client/contacts/shelf';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useContact, useContactChange } from '../../queries/contacts';
import { askToConfirm } from '../../store/prompt';
import { themedStyles } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import { ReportRow } from '../about/ReportRow';
import { PersonCard } from './PersonCard';

function PartingRow({ person, act }: { person: Acquaintance; act: 'remove' | 'block' }) {
  const { t } = useTranslation();
  const { busy, run } = useContactChange(act, person.id);
  const confirm = () =>
    askToConfirm({
      title: t(`contacts.${act}.title`, { nickname: person.nickname }),
      message: t(`contacts.${act}.message`),
      action: t(`contacts.${act}.action`),
      destructive: true,
      onConfirm: run,
    });
  return <ListRow destructive title={t(`contacts.${act}.row`)} disabled={busy} onPress={confirm} />;
}

function ContactDetails({ person }: { person: Acquaintance }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.card}>
        <PersonCard person={person} state={person.state} />
      </View>
      {person.state === 'accepted' && (
        <>
          <ListRow
            drillDown
            title={t('contacts.safetyCode')}
            subtitle={t('contacts.safetyCodeHint')}
            onPress={() => navigation.navigate('SafetyCode', { userId: person.id })}
          />
          <PartingRow person={person} act="remove" />
        </>
      )}
      {person.state !== 'blocked' && <PartingRow person={person} act="block" />}
      <ReportRow target={{ kind: 'contact', userId: person.id }} name={person.nickname} />
    </>
  );
}

export function ContactScreen({ route }: StaticScreenProps<{ userId: string }>) {
  const { t } = useTranslation();
  const query = useContact(route.params.userId);
  const unknown = (
    <EmptyState
      icon="person"
      title={t('contacts.unknownTitle')}
      message={t('contacts.unknownMessage')}
    />
  );
  return (
    <Screen header={<AppBar title={t('contacts.contact')} />}>
      <Loaded query={query}>
        {(person) => (person ? <ContactDetails person={person} /> : unknown)}
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    paddingHorizontal: space.l,
    borderBottomWidth: size.hairline,
    borderColor: theme.hairline,
  },
}));
