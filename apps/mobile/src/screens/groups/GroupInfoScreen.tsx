import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Group } from '@waxwing/client/groups/view';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { AppBar } from '../../components/AppBar';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useGroup } from '../../queries/groups';
import { space } from '../../theme/tokens';
import { endingOf } from './ending';
import { ExitRow } from './ExitRow';
import { MemberList } from './MemberList';

export function GroupInfoScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { t } = useTranslation();
  return (
    <Screen header={<AppBar title={t('groups.info')} />} scroll={false}>
      <Loaded query={useGroup(route.params.groupId)}>
        {(group) => group && <GroupInfo group={group} />}
      </Loaded>
    </Screen>
  );
}

function GroupInfo({ group }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ending = endingOf(group);
  if (ending) return <Heading group={group} status={t(`groups.endings.${ending}`)} />;
  return (
    <MemberList group={group}>
      <Heading
        group={group}
        status={t('groups.size', { size: group.memberCount, cap: group.memberCap })}
      />
      <ListRow
        icon="personAdd"
        title={t('groups.addMembers')}
        drillDown
        onPress={() => navigation.navigate('AddMembers', { groupId: group.id })}
      />
      <ExitRow group={group} />
      <SectionLabel>{t('groups.members')}</SectionLabel>
    </MemberList>
  );
}

function Heading({ group, status }: { group: Group; status: string }) {
  return (
    <View style={styles.heading}>
      <Avatar id={group.id} size="large" />
      <Text variant="title" centered style={styles.name}>
        {group.name}
      </Text>
      <Text variant="label" tone="quiet" centered>
        {status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.s, padding: space.xl },
  name: { alignSelf: 'stretch' },
});
