import { useNavigation } from '@react-navigation/native';
import type { Contact } from '@waxwing/shared/contacts/contact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../brand/Avatar';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PersonName } from '../../components/PersonName';
import { ContactList } from './ContactList';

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
  return (
    <ContactList
      sections={[{ state: 'accepted' }]}
      empty={<NoContacts />}
      renderRow={(contact) => <PickerRow contact={contact} {...props} />}
    >
      {children}
    </ContactList>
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
