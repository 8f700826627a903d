import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useConfirmLeaving } from '../../hooks/use-confirm-leaving';
import { space } from '../../theme/tokens';
import { ContactPicker } from '../contacts/ContactPicker';
import { useAddContacts } from './use-add-contacts';
import { useEnterGroup } from './use-enter-group';

export function NewGroupScreen() {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const [userIds, setUserIds] = useState<string[]>([]);
  const create = useCreateGroup(name, userIds);
  return (
    <Screen
      header={<AppBar title={t('groups.new')} />}
      footer={<Button label={t('groups.create')} busy={create.busy} onPress={create.run} />}
      scroll={false}
    >
      <ContactPicker picked={userIds} onPick={(userId) => setUserIds(xor(userIds, [userId]))}>
        <View style={styles.name}>
          <TextField
            label={t('groups.name')}
            value={name}
            error={create.error}
            enterKeyHint="done"
            onChangeText={(typed) => {
              create.clearError();
              setName(typed);
            }}
          />
        </View>
        <SectionLabel>
          {userIds.length > 0
            ? t('groups.picked', { count: userIds.length })
            : t('groups.addMembers')}
        </SectionLabel>
      </ContactPicker>
    </Screen>
  );
}

/** The chat opens as soon as the group exists, so that a failure to add cannot lead to a second one. */
function useCreateGroup(name: string, userIds: string[]) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const add = useAddContacts();
  const [createdId, setCreatedId] = useState<string>();
  const isBegun = name.trim() !== '' || userIds.length > 0;
  useConfirmLeaving(isBegun && !createdId, t('groups.discard', { returnObjects: true }));
  useEnterGroup(createdId);
  return useAction(() => groups.create(name), {
    inline: true,
    onSuccess: (groupId) => {
      add.run({ groupId, userIds });
      setCreatedId(groupId);
    },
  });
}

const styles = StyleSheet.create({ name: { paddingHorizontal: space.l, paddingTop: space.l } });
