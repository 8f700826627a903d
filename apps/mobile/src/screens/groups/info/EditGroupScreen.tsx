import type { Group } from '@waxwing/client/groups/view';
import { isRefusal } from '@waxwing/shared/errors';
import { MAX_DESCRIPTION_GRAPHEMES } from '@waxwing/shared/groups/limits';
import { checkDescription, checkGroupName } from '@waxwing/shared/groups/typed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useMessenger } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { useConfirmLeaving } from '../../../hooks/use-confirm-leaving';
import { useLeaveWhen } from '../../../hooks/use-leave-when';
import { size, space } from '../../../theme/tokens';
import { GroupGate, type GroupScreenProps } from '../GroupGate';

/** Only what I typed, so that saving one field cannot undo another admin's change to the other. */
type Edits = Partial<Pick<Group, 'name' | 'description'>>;

export function EditGroupScreen({ route }: GroupScreenProps) {
  const { t } = useTranslation();
  return (
    <GroupGate {...route.params} adminsOnly title={t('groups.edit.title')}>
      {(group) => <GroupForm group={group} />}
    </GroupGate>
  );
}

function GroupForm({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { name, description, isEdited, edit, save } = useGroupForm(group);
  const isBadName = isRefusal(save.cause, 'BAD_GROUP_NAME');
  const footer = (
    <Button label={t('common.save')} disabled={!isEdited} busy={save.busy} onPress={save.run} />
  );
  return (
    <Screen padded header={<AppBar title={t('groups.edit.title')} />} footer={footer}>
      <TextField
        label={t('groups.name')}
        error={isBadName ? save.error : undefined}
        value={name}
        onChangeText={(typed) => edit({ name: typed })}
      />
      <TextField
        multiline
        label={t('groups.edit.description')}
        hint={t('groups.edit.descriptionHint', { limit: MAX_DESCRIPTION_GRAPHEMES })}
        error={isBadName ? undefined : save.error}
        value={description}
        onChangeText={(typed) => edit({ description: typed })}
        style={styles.description}
      />
    </Screen>
  );
}

function useGroupForm(group: Group) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const [edits, setEdits] = useState<Edits>({});
  const { name, description } = { ...group, ...edits };
  const isEdited = name !== group.name || description !== group.description;

  const save = useAction(
    async () => {
      const isRenamed = checkGroupName(name) !== group.name;
      const isDescribed = checkDescription(description) !== group.description;
      if (isRenamed) await groups.changeSettings(group.id, { name });
      if (isDescribed) await groups.describe(group.id, description);
    },
    { inline: true },
  );

  useConfirmLeaving(isEdited && !save.done, t('groups.edit.discard', { returnObjects: true }));
  useLeaveWhen(save.done);

  function edit(change: Edits) {
    save.clearError();
    setEdits({ ...edits, ...change });
  }
  return { name, description, isEdited, edit, save };
}

const styles = StyleSheet.create({
  description: { minHeight: 3 * size.control, paddingVertical: space.m, verticalAlign: 'top' },
});
