import type { Group } from '@waxwing/client/groups/view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { space } from '../../../theme/tokens';
import { GroupGate, type GroupScreenProps } from '../GroupGate';
import { moderates } from '../my-place';
import { MemberList } from './MemberList';
import { RemovalProgress } from './RemovalProgress';
import { useRemoval } from './use-removal';

export function MembersScreen({ route }: GroupScreenProps) {
  const { t } = useTranslation();
  return (
    <GroupGate {...route.params} title={t('groups.members.title')}>
      {(group) => <Members group={group} />}
    </GroupGate>
  );
}

function Members({ group }: { group: Group }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isSelecting, setSelecting] = useState(false);
  const [seatIds, setSeatIds] = useState<string[]>([]);
  const isAdmin = moderates(group);
  const selection = isAdmin && isSelecting ? { seatIds, change: setSeatIds } : undefined;

  function endSelection() {
    setSelecting(false);
    setSeatIds([]);
  }
  const removal = useRemoval(group.id, endSelection);

  const select = isAdmin && group.memberCount > 1 && (
    <Button
      compact
      variant="quiet"
      label={t(selection ? 'common.cancel' : 'groups.members.select')}
      onPress={selection ? endSelection : () => setSelecting(true)}
    />
  );
  const footer = selection && seatIds.length > 0 && (
    <Button
      variant="danger"
      label={t('groups.removal.several', { count: seatIds.length })}
      busy={removal.busy}
      onPress={() => removal.ask({ seatIds })}
    />
  );
  return (
    <Screen
      header={<AppBar title={t('groups.members.title')} actions={select} />}
      footer={footer}
      scroll={false}
    >
      <SearchInput
        label={t(
          isAdmin || !group.protection ? 'groups.members.search' : 'groups.members.searchNames',
        )}
        autoCapitalize="none"
        onSearch={setSearch}
        style={styles.search}
      />
      <MemberList group={group} search={search} selection={selection} />
      <RemovalProgress groupId={group.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { margin: space.l, marginBottom: space.s } });
