import { useNavigation } from '@react-navigation/native';
import type { Member } from '@waxwing/client/groups/members';
import { xor } from 'es-toolkit';
import { memo, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../brand/Avatar';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { ListRow } from '../../../components/ListRow';
import { PersonName } from '../../../components/PersonName';
import { useFormats } from '../../../i18n/formats';
import { useMemberStatus } from './use-member-status';

export interface Selection {
  seatIds: string[];
  change: Dispatch<SetStateAction<string[]>>;
}

function useRowContent(member: Member) {
  const { t } = useTranslation();
  const identity = member.mine ? t('common.you') : member.account?.publicId;
  return {
    leading: <Avatar id={member.seatId} avatarId={member.avatarId} />,
    title: <PersonName person={member} />,
    subtitle: useFormats().facts(identity, useMemberStatus(member)),
    value: member.role === 'member' ? undefined : t(`groups.roles.${member.role}`),
  };
}

interface MemberRowProps {
  groupId: string;
  member: Member;
  onPick?: (member: Member) => void;
}

export const MemberRow = memo(function MemberRow({ groupId, member, onPick }: MemberRowProps) {
  const navigation = useNavigation();
  const openCard = () => navigation.navigate('Member', { groupId, seatId: member.seatId });
  return (
    <ListRow
      {...useRowContent(member)}
      disabled={onPick && member.mine}
      onPress={onPick ? () => onPick(member) : openCard}
    />
  );
});

interface MemberCheckboxProps extends Pick<Selection, 'change'> {
  member: Member;
  selected: boolean;
  disabled: boolean;
}

export const MemberCheckbox = memo(function MemberCheckbox(props: MemberCheckboxProps) {
  const { member, change, ...state } = props;
  return (
    <ChoiceRow
      {...useRowContent(member)}
      {...state}
      role="checkbox"
      onPress={() => change((seatIds) => xor(seatIds, [member.seatId]))}
    />
  );
});
