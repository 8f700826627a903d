import type { StaticScreenProps } from '@react-navigation/native';
import type { Member } from '@waxwing/client/groups/members';
import type { Group } from '@waxwing/client/groups/view';
import { outranks } from '@waxwing/shared/groups/roster';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../brand/Avatar';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { PersonName } from '../../../components/PersonName';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useMessenger } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { useFormats } from '../../../i18n/formats';
import { useContact } from '../../../queries/contacts';
import { useMember } from '../../../queries/group-members';
import { space } from '../../../theme/tokens';
import { ReportRow } from '../../about/ReportRow';
import { NextStep } from '../../contacts/NextStep';
import { GroupGate } from '../GroupGate';
import { moderates } from '../my-place';
import { KeyClaimReview } from './KeyClaims';
import { MemberControls } from './MemberControls';
import { RemovalProgress } from './RemovalProgress';
import { useMemberStatus } from './use-member-status';

export function MemberScreen({ route }: StaticScreenProps<{ groupId: string; seatId: string }>) {
  const { t } = useTranslation();
  const { groupId, seatId } = route.params;
  const title = t('groups.member.title');
  return (
    <GroupGate groupId={groupId} title={title}>
      {(group) => (
        <Screen header={<AppBar title={title} />}>
          <MemberDetails group={group} seatId={seatId} />
          <RemovalProgress groupId={groupId} />
        </Screen>
      )}
    </GroupGate>
  );
}

function MemberDetails({ group, seatId }: { group: Group; seatId: string }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useMember(group, seatId)}>
      {(member) =>
        member ? (
          <>
            <MemberCard group={group} member={member} />
            {member.claim && moderates(group) && (
              <KeyClaimReview groupId={group.id} member={member} claim={member.claim} />
            )}
            {outranks(group.myRole, member.role) && (
              <MemberControls group={group} member={member} />
            )}
            {!member.mine && (
              <ReportRow
                target={{ kind: 'member', groupId: group.id, seatId }}
                name={member.nickname}
              />
            )}
          </>
        ) : (
          <EmptyState icon="personRemove" title={t('groups.member.gone')} />
        )
      }
    </Loaded>
  );
}

function MemberCard({ group, member }: { group: Group; member: Member }) {
  const { t } = useTranslation();
  const { seatId, account, role, mine } = member;
  const status = useMemberStatus(member);
  const standing = useFormats().facts(role !== 'member' && t(`groups.roles.${role}`), status);
  return (
    <View style={styles.card}>
      <View style={styles.names}>
        <Avatar id={seatId} avatarId={member.avatarId} size="huge" />
        <PersonName person={member} variant="title" centered />
        {account && (
          <Text tone="quiet" selectable>
            {t('me.id', { publicId: account.publicId })}
          </Text>
        )}
        {standing !== '' && (
          <Text role="status" variant="label" tone="accent" centered>
            {standing}
          </Text>
        )}
      </View>
      {!mine && account && <ContactStep groupId={group.id} seatId={seatId} userId={account.id} />}
      {!mine && group.protection && !moderates(group) && (
        <Text variant="caption" tone="quiet" centered>
          {t('groups.member.protected')}
        </Text>
      )}
    </View>
  );
}

/** The request goes through the group, so that their "Who can add me" applies to it. */
function ContactStep({ groupId, seatId, userId }: Record<'groupId' | 'seatId' | 'userId', string>) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const contact = useContact(userId).data;
  const add = useAction(() => groups.members.addAsContact(groupId, seatId));
  if (contact === undefined) return null;
  return (
    <View style={styles.buttons}>
      {contact?.state ? (
        <NextStep person={contact} state={contact.state} />
      ) : (
        <Button label={t('contacts.add')} busy={add.busy} onPress={add.run} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xl, padding: space.l, paddingTop: space.xl },
  names: { alignItems: 'center', gap: space.s },
  buttons: { gap: space.s },
});
