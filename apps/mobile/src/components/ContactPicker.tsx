import { useNavigation } from '@react-navigation/native';
import type { Contact } from '@waxwing/shared/contacts/contact';
import { foldForSearch } from '@waxwing/shared/messages/search-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar } from '../brand/Avatar';
import { useContacts } from '../queries/contacts';
import { space } from '../theme/tokens';
import { ChoiceRow } from './ChoiceRow';
import { EmptyState } from './EmptyState';
import { Input } from './Input';
import { ListRow } from './ListRow';
import { Loaded } from './Loaded';
import { PersonName } from './PersonName';

/** Up to here, looking is quicker than typing. */
const MAX_UNSEARCHED = 7;

interface ContactPickerProps {
  /** Stands above the contacts and scrolls with them. */
  children?: ReactNode;
  onPick: (userId: string) => void;
  /** Given, the rows are checkboxes and several can be picked. */
  picked?: readonly string[];
  /** Why this person cannot be picked, if so. */
  obstacleFor?: (userId: string) => string | undefined;
}

export function ContactPicker({ children, ...props }: ContactPickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = foldForSearch(search.trim());
  const matches = ({ nickname, publicId }: Contact) =>
    !wanted || foldForSearch(`${nickname} @${publicId}`).includes(wanted);
  const label = t('picker.search');
  return (
    <Loaded query={useContacts('accepted')}>
      {(contacts) => (
        <FlatList
          data={contacts.filter(matches)}
          renderItem={({ item }) => <PickerRow contact={item} {...props} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <>
              {children}
              {contacts.length > MAX_UNSEARCHED && (
                <Input
                  label={label}
                  placeholder={label}
                  autoCorrect={false}
                  value={search}
                  onChangeText={setSearch}
                  style={styles.search}
                />
              )}
            </>
          }
          ListEmptyComponent={
            search ? <EmptyState icon="search" title={t('picker.noMatch')} /> : <NoContacts />
          }
        />
      )}
    </Loaded>
  );
}

function PickerRow({
  contact,
  onPick,
  picked,
  obstacleFor,
}: ContactPickerProps & { contact: Contact }) {
  const obstacle = obstacleFor?.(contact.id);
  const row = {
    leading: <Avatar id={contact.id} avatarId={contact.avatarId} />,
    title: <PersonName person={contact} />,
    subtitle: obstacle ?? contact.publicId,
    disabled: obstacle !== undefined,
    onPress: () => onPick(contact.id),
  };
  return picked ? (
    <ChoiceRow role="checkbox" selected={picked.includes(contact.id)} {...row} />
  ) : (
    <ListRow {...row} />
  );
}

function NoContacts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('AddContact');
  return (
    <EmptyState
      icon="people"
      title={t('picker.noContacts')}
      message={t('picker.noContactsHint')}
      action={{ label: t('picker.addContact'), variant: 'secondary', onPress }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  search: { marginHorizontal: space.l, marginVertical: space.s },
});
