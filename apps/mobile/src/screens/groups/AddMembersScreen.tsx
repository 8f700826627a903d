import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { ContactPicker } from '../../components/ContactPicker';
import { Screen } from '../../components/Screen';
import { useMembers } from '../../queries/groups';
import { useAddContacts } from './use-add-contacts';

export function AddMembersScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [userIds, setUserIds] = useState<string[]>([]);
  // Only the pages seen so far. The server turns away anyone else who is already in.
  const knownMembers = new Set(useMembers(groupId).data?.map(({ account }) => account?.id));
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
          onPress={() => add.run({ groupId, userIds })}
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
