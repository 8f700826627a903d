import { useNavigation } from '@react-navigation/native';
import type { Member } from '@waxwing/client/groups/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar } from '../../../components/AppBar';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { space } from '../../../theme/tokens';
import { GroupGate, type GroupScreenProps } from '../../groups/GroupGate';
import { MemberList } from '../../groups/members/MemberList';
import { changeGiftDraft } from './gift-draft';

export function RecipientScreen({ route }: GroupScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const title = t('gifts.chooseMember');

  function choose(recipient: Member) {
    changeGiftDraft({ recipient });
    navigation.goBack();
  }

  return (
    <GroupGate {...route.params} title={title}>
      {(group) => (
        <Screen header={<AppBar title={title} />} scroll={false}>
          <SearchInput
            label={t('groups.members.searchNames')}
            onSearch={setSearch}
            style={styles.search}
          />
          <MemberList group={group} search={search} onPick={choose} />
        </Screen>
      )}
    </GroupGate>
  );
}

const styles = StyleSheet.create({ search: { margin: space.l, marginBottom: space.s } });
