import type { Member } from '@waxwing/client/groups/members';
import type { Group } from '@waxwing/client/groups/view';
import { outranks } from '@waxwing/shared/groups/roster';
import { difference, isSubset, union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { pagedBy } from '../../../components/paging';
import { useMembers } from '../../../queries/group-members';
import { MemberCheckbox, MemberRow, type Selection } from './MemberRow';

/** In screens. The default of 21 draws 200 avatars, which a search would wait for. */
const DRAWN_SCREENS = 7;

interface MemberListProps {
  group: Group;
  search: string;
  /** Given, the rows are checkboxes. It outlasts a search, so that several can add to it. */
  selection?: Selection;
  /** Given, a row picks another member instead of opening their card. */
  onPick?: (member: Member) => void;
}

export function MemberList({ group, search, selection, onPick }: MemberListProps) {
  const { t } = useTranslation();
  const query = useMembers(group, search);
  const selected = new Set(selection?.seatIds);
  const mayRemove = ({ role }: Member) => outranks(group.myRole, role);

  const renderItem = ({ item: member }: { item: Member }) =>
    selection ? (
      <MemberCheckbox
        member={member}
        selected={selected.has(member.seatId)}
        disabled={!mayRemove(member)}
        change={selection.change}
      />
    ) : (
      <MemberRow groupId={group.id} member={member} onPick={onPick} />
    );

  return (
    <Loaded query={query}>
      {(members) => (
        <FlatList
          key={search}
          data={members}
          keyExtractor={({ seatId }) => seatId}
          renderItem={renderItem}
          windowSize={DRAWN_SCREENS}
          {...pagedBy(query, t('groups.members.offline'))}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            selection && <SelectAll of={members.filter(mayRemove)} {...selection} />
          }
          ListEmptyComponent={<EmptyState icon="search" title={t('groups.members.noMatch')} />}
        />
      )}
    </Loaded>
  );
}

function SelectAll({ of, seatIds, change }: Selection & { of: Member[] }) {
  const { t } = useTranslation();
  const listed = of.map(({ seatId }) => seatId);
  const hasAll = isSubset(seatIds, listed);
  if (listed.length < 2) return null;
  return (
    <ChoiceRow
      role="checkbox"
      title={t('groups.members.selectAll', { listed: listed.length })}
      selected={hasAll}
      onPress={() => change(hasAll ? difference(seatIds, listed) : union(seatIds, listed))}
    />
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
