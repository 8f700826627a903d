import type { Member } from '@waxwing/client/groups/members';
import type { Group } from '@waxwing/client/groups/view';
import { outranks } from '@waxwing/shared/groups/roster';
import { difference, isSubset, union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Loaded } from '../../../components/Loaded';
import { LoadingState } from '../../../components/LoadingState';
import { useMembers } from '../../../queries/group-members';
import { MemberCheckbox, MemberRow, type Selection } from './MemberRow';

/** In screens. The default of 21 draws 200 avatars, which a search would wait for. */
const DRAWN_SCREENS = 7;

interface MemberListProps {
  group: Group;
  search: string;
  /** Given, the rows are checkboxes. It outlasts a search, so that several can add to it. */
  selection?: Selection;
}

export function MemberList({ group, search, selection }: MemberListProps) {
  const { t } = useTranslation();
  const query = useMembers(group, search);
  const { error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = query;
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
      <MemberRow groupId={group.id} member={member} />
    );
  const retry = () => void (query.isFetchNextPageError ? fetchNextPage() : refetch());
  const more = hasNextPage ? <LoadingState /> : undefined;

  return (
    <Loaded query={query}>
      {(members) => (
        <FlatList
          key={search}
          data={members}
          keyExtractor={({ seatId }) => seatId}
          renderItem={renderItem}
          windowSize={DRAWN_SCREENS}
          onEndReached={hasNextPage && !isFetchingNextPage ? () => void fetchNextPage() : undefined}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            selection && <SelectAll of={members.filter(mayRemove)} {...selection} />
          }
          ListEmptyComponent={<EmptyState icon="search" title={t('groups.members.noMatch')} />}
          ListFooterComponent={error ? <ErrorState error={error} onRetry={retry} /> : more}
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
