import type { StaticScreenProps } from '@react-navigation/native';
import type { Group } from '@waxwing/client/groups/view';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useGroup } from '../../queries/groups';
import { endingOf, moderates } from './my-place';

export type GroupScreenProps = StaticScreenProps<{ groupId: string }>;

interface GroupGateProps {
  groupId: string;
  /** Of the screen that it guards. */
  title: string;
  adminsOnly?: boolean;
  children: (group: Group) => ReactNode;
}

/** Shows a group's screen for as long as I may use it, and from then on the reason why not. */
export function GroupGate({ groupId, title, adminsOnly, children }: GroupGateProps) {
  const { t } = useTranslation();
  const query = useGroup(groupId);
  const group = query.data;
  const ending = group && endingOf(group);
  const isOutranked = adminsOnly && group && !moderates(group);
  if (group && !ending && !isOutranked) return children(group);

  const refusal = isOutranked ? 'errors.ADMINS_ONLY' : 'errors.NOT_A_MEMBER';
  return (
    <Screen header={<AppBar title={title} />}>
      <Loaded query={query}>
        {() => (
          <EmptyState icon="people" title={t(ending ? `groups.endings.${ending}` : refusal)} />
        )}
      </Loaded>
    </Screen>
  );
}
