import { useNavigation } from '@react-navigation/native';
import type { Contact } from '@waxwing/shared/contacts/contact';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PersonName } from '../../components/PersonName';
import { useContactChange } from '../../queries/contacts';
import { space } from '../../theme/tokens';

function RequestActions({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const accept = useContactChange('accept', userId);
  const decline = useContactChange('remove', userId);
  const disabled = accept.busy || decline.busy;
  return (
    <>
      <IconButton
        icon="close"
        tone="quiet"
        label={t('contacts.decline')}
        disabled={disabled}
        onPress={decline.run}
      />
      <IconButton
        primary
        icon="check"
        label={t('contacts.accept')}
        disabled={disabled}
        onPress={accept.run}
        style={styles.accept}
      />
    </>
  );
}

function BlockedActions({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { busy, run } = useContactChange('unblock', userId);
  return (
    <Button compact variant="secondary" label={t('contacts.unblock')} busy={busy} onPress={run} />
  );
}

function actionsFor({ id, state }: Contact) {
  if (state === 'pending_in') return <RequestActions userId={id} />;
  return state === 'blocked' ? <BlockedActions userId={id} /> : undefined;
}

export const ContactRow = memo(function ContactRow({ contact }: { contact: Contact }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar id={contact.id} avatarId={contact.avatarId} />}
      title={<PersonName person={contact} />}
      subtitle={contact.publicId}
      actions={actionsFor(contact)}
      onPress={() => navigation.navigate('Contact', { userId: contact.id })}
    />
  );
});

const styles = StyleSheet.create({ accept: { marginEnd: space.s } });
