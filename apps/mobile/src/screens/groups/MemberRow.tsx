import type { Member } from '@waxwing/client/groups/members';
import type { Group } from '@waxwing/client/groups/view';
import { outranks } from '@waxwing/shared/groups/roster';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../brand/Avatar';
import { ListRow } from '../../components/ListRow';
import { PersonName } from '../../components/PersonName';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { askToConfirm, showMenu, type MenuChoice } from '../../store/prompt';

interface MemberRowProps {
  group: Group;
  member: Member;
}

export function MemberRow({ group, member }: MemberRowProps) {
  const { t } = useTranslation();
  const { choices, busy } = useMemberChoices({ group, member });
  return (
    <ListRow
      leading={<Avatar id={member.seatId} />}
      title={<PersonName person={member} />}
      subtitle={member.mine ? t('common.you') : member.account?.publicId}
      value={member.role === 'member' ? undefined : t(`groups.roles.${member.role}`)}
      busy={busy}
      drillDown={choices.length > 0}
      onPress={choices.length > 0 ? () => showMenu({ title: member.nickname, choices }) : undefined}
    />
  );
}

function useMemberChoices({ group, member }: MemberRowProps) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const action = useAction((change: 'makeOwner' | 'remove') =>
    change === 'remove'
      ? groups.remove(group.id, [member.seatId])
      : groups.transferOwnership(group.id, member.seatId),
  );
  const confirmed = (change: 'makeOwner' | 'remove') => ({
    label: t(`groups.${change}.action`),
    onPress: () =>
      askToConfirm({
        title: t(`groups.${change}.title`, { name: member.nickname }),
        message: t(`groups.${change}.message`),
        action: t(`groups.${change}.confirm`),
        destructive: true,
        onConfirm: () => action.run(change),
      }),
  });
  const choices = compact<MenuChoice | false>([
    group.myRole === 'owner' && !member.mine && { icon: 'crown', ...confirmed('makeOwner') },
    outranks(group.myRole, member.role) && {
      icon: 'personRemove',
      destructive: true,
      ...confirmed('remove'),
    },
  ]);
  return { choices, busy: action.busy };
}
