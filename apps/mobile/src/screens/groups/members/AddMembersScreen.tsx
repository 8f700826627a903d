import { useNavigation } from '@react-navigation/native';
import type { Group } from '@waxwing/client/groups/view';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { ContactPicker } from '../../../components/ContactPicker';
import { Screen } from '../../../components/Screen';
import { useMembers } from '../../../queries/group-members';
import { GroupGate, type GroupScreenProps } from '../GroupGate';
import { useAddContacts } from '../use-add-contacts';

export function AddMembersScreen({ route }: GroupScreenProps) {
  const { t } = useTranslation();
  return (
    <GroupGate {...route.params} title={t('groups.addMembers')}>
      {(group) => <AddMembers group={group} />}
    </GroupGate>
  );
}

function AddMembers({ group }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [userIds, setUserIds] = useState<string[]>([]);
  // Only the first page. The server turns away anyone else who is already in.
  const knownMembers = new Set(useMembers(group).data?.map(({ account }) => account?.id));
  const add = useAddContacts(() => {
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <Screen
      header={<AppBar title={t('groups.addMembers')} />}
      footer={
        <Button
          label={t('groups.add')}
          disabled={userIds.length === 0}
          busy={add.busy}
          onPress={() => add.run({ groupId: group.id, userIds })}
        />
      }
      scroll={false}
    >
      <ContactPicker
        picked={userIds}
        onPick={(userId) => setUserIds(xor(userIds, [userId]))}
        obstacleFor={(userId) => (knownMembers.has(userId) ? t('groups.alreadyIn') : undefined)}
      />
    </Screen>
  );
}
