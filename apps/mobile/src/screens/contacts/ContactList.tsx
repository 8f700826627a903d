import type { Contact, ContactState } from '@waxwing/shared/contacts/contact';
import { foldForSearch } from '@waxwing/shared/messages/search-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Input } from '../../components/Input';
import { Loaded } from '../../components/Loaded';
import { SectionLabel } from '../../components/SectionLabel';
import { useContacts } from '../../queries/contacts';
import { space } from '../../theme/tokens';
import { ContactRow } from './ContactRow';

/** Up to here, looking is quicker than typing. */
const MAX_UNSEARCHED = 7;

interface ContactListProps {
  /** Who is listed, in this order. */
  sections: { state: ContactState; label?: string }[];
  empty: ReactElement;
  renderRow?: (contact: Contact) => ReactElement;
  /** Stands above the contacts and scrolls with them. */
  children?: ReactNode;
}

export function ContactList({ sections, empty, renderRow, children }: ContactListProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = foldForSearch(search.trim());
  const matches = ({ nickname, publicId }: Contact) =>
    !wanted || foldForSearch(`${nickname} @${publicId}`).includes(wanted);
  const label = t('picker.search');
  return (
    <Loaded query={useContacts(sections.map(({ state }) => state))}>
      {(contacts) => (
        <SectionList
          sections={sections
            .map((section) => ({
              ...section,
              key: section.state,
              data: contacts.filter((one) => one.state === section.state && matches(one)),
            }))
            .filter(({ data }) => data.length > 0)}
          renderSectionHeader={({ section }) =>
            section.label ? <SectionLabel>{section.label}</SectionLabel> : null
          }
          renderItem={({ item }) => renderRow?.(item) ?? <ContactRow contact={item} />}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <>
              {children}
              {(contacts.length > MAX_UNSEARCHED || search !== '') && (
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
            wanted ? <EmptyState icon="search" title={t('picker.noMatch')} /> : empty
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  search: { marginHorizontal: space.l, marginTop: space.l, marginBottom: space.xs },
});
