import { useNavigation } from '@react-navigation/native';
import type { Group } from '@waxwing/client/groups/view';
import { textDirection } from '@waxwing/shared/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar } from '../../../components/AppBar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../i18n/formats';
import { useJoinRequests } from '../../../queries/group-members';
import { space } from '../../../theme/tokens';
import { ReportRow } from '../../about/ReportRow';
import { GroupGate, type GroupScreenProps } from '../GroupGate';
import { GroupHeading } from '../GroupHeading';
import { OwnKeyClaim } from '../members/KeyClaims';
import { moderates } from '../my-place';
import { ExitRows } from './ExitRows';
import { GroupControls } from './GroupControls';

export function GroupInfoScreen({ route }: GroupScreenProps) {
  const { t } = useTranslation();
  return (
    <GroupGate {...route.params} title={t('groups.info')}>
      {(group) => <GroupInfo group={group} />}
    </GroupGate>
  );
}

function GroupInfo({ group }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: groupId, name, description, memberCount, memberCap } = group;
  const edit = moderates(group) && (
    <IconButton
      icon="edit"
      label={t('groups.edit.title')}
      onPress={() => navigation.navigate('EditGroup', { groupId })}
    />
  );
  return (
    <Screen header={<AppBar title={t('groups.info')} actions={edit} />}>
      <GroupHeading
        groupId={groupId}
        name={name}
        status={t('groups.size', { size: memberCount, cap: memberCap })}
      >
        {description ? (
          <Text
            centered
            selectable
            direction={textDirection(description)}
            style={styles.description}
          >
            {description}
          </Text>
        ) : null}
      </GroupHeading>
      {group.claim && <OwnKeyClaim claim={group.claim} />}
      <PeopleRows group={group} />
      <GroupControls group={group} />
      {group.myRole !== 'owner' && <ReportRow target={{ kind: 'group', groupId }} name={name} />}
      <ExitRows group={group} />
    </Screen>
  );
}

function PeopleRows({ group }: { group: Group }) {
  const { id: groupId, memberCount } = group;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  return (
    <>
      <ListRow
        drillDown
        title={t('groups.members.title')}
        subtitle={moderates(group) ? t('groups.members.adminHint') : undefined}
        value={formats.number(memberCount)}
        onPress={() => navigation.navigate('Members', { groupId })}
      />
      {moderates(group) && (
        <>
          <JoinRequestsRow groupId={groupId} />
          <ListRow
            drillDown
            title={t('groups.link.title')}
            onPress={() => navigation.navigate('InviteLink', { groupId })}
          />
        </>
      )}
      <ListRow
        drillDown
        title={t('groups.addMembers')}
        onPress={() => navigation.navigate('AddMembers', { groupId })}
      />
    </>
  );
}

function JoinRequestsRow({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const total = useJoinRequests(groupId).data?.total;
  return (
    <ListRow
      drillDown
      title={t('groups.requests.title')}
      value={total ? formats.number(total) : undefined}
      onPress={() => navigation.navigate('JoinRequests', { groupId })}
    />
  );
}

const styles = StyleSheet.create({ description: { alignSelf: 'stretch', paddingTop: space.s } });
