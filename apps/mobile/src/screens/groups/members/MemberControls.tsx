import { useNavigation } from '@react-navigation/native';
import type { Member } from '@waxwing/client/groups/members';
import type { Group } from '@waxwing/client/groups/view';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { useMessenger } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { useConfirmed } from '../use-confirmed';
import { useMuteMenu } from '../use-mute-menu';
import { useRemoval } from './use-removal';

interface ControlProps {
  group: Group;
  member: Member;
}

/** What I can do to a member whom I outrank. */
export function MemberControls(props: ControlProps) {
  const { t } = useTranslation();
  const { myRole } = props.group;
  return (
    <>
      <SectionLabel>{t(`groups.controls.${myRole}`)}</SectionLabel>
      <MuteRow {...props} />
      {myRole === 'owner' && <RoleRows {...props} />}
      <RemoveRow {...props} />
    </>
  );
}

function MuteRow({ group, member: { seatId, nickname, mutedUntil } }: ControlProps) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const unmute = useAction(() => groups.unmute(group.id, seatId));
  const menu = useMuteMenu();
  const offerDurations = () =>
    menu.show({
      name: nickname,
      hint: t('groups.mute.memberHint'),
      mute: (durationMs) => groups.mute(group.id, seatId, durationMs),
    });
  return (
    <ListRow
      icon={mutedUntil ? 'microphone' : 'microphoneOff'}
      title={t(mutedUntil ? 'groups.member.unmute' : 'groups.member.mute')}
      busy={menu.busy || unmute.busy}
      onPress={mutedUntil ? unmute.run : offerDurations}
    />
  );
}

function RoleRows({ group: { id }, member }: ControlProps) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const { seatId, nickname } = member;
  const appoint = useConfirmed('appoint', () => groups.appointAdmin(id, seatId), nickname);
  const demote = useConfirmed('demote', () => groups.demoteAdmin(id, seatId), nickname);
  const handOver = useConfirmed('handOver', () => groups.transferOwnership(id, seatId), nickname);
  const disabled = member.invited || member.claim !== undefined;
  return (
    <>
      {member.role === 'admin' ? (
        <ListRow icon="shield" title={t('groups.member.demote')} {...demote} />
      ) : (
        <ListRow
          icon="shield"
          title={t('groups.member.appoint')}
          disabled={disabled}
          {...appoint}
        />
      )}
      <ListRow icon="crown" title={t('groups.member.handOver')} disabled={disabled} {...handOver} />
    </>
  );
}

function RemoveRow({ group, member }: ControlProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useRemoval(group.id, () => {
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <ListRow
      destructive
      icon="personRemove"
      title={t('groups.member.remove')}
      busy={removal.busy}
      onPress={() => removal.ask({ seatIds: [member.seatId], name: member.nickname })}
    />
  );
}
