import type { Group } from '@waxwing/client/groups/view';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { useLeaveWhen } from '../../../hooks/use-leave-when';
import { useMembers } from '../../../queries/group-members';
import { ContactPicker } from '../../contacts/ContactPicker';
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
  const [userIds, setUserIds] = useState<string[]>([]);
  // Only the first page. The server turns away anyone else who is already in.
  const knownMembers = new Set(useMembers(group).data?.map(({ account }) => account?.id));
  const add = useAddContacts();
  useLeaveWhen(add.done);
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
