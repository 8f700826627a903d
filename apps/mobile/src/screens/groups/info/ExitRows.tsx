import { useNavigation } from '@react-navigation/native';
import type { Group } from '@waxwing/client/groups/view';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useMessenger } from '../../../hooks/services';
import { askToConfirm } from '../../../store/prompt';
import { useConfirmed } from '../use-confirmed';

/** A group always has an owner, who must hand it over or dissolve it in order to go. */
export function ExitRows({ group: { id: groupId, name, myRole } }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groups } = useMessenger();
  const leave = useConfirmed('leave', () => groups.leave(groupId), name);
  const dissolve = useConfirmed('dissolve', () => groups.dissolve(groupId), name);
  if (myRole !== 'owner') return <ListRow destructive title={t('groups.leave')} {...leave} />;

  const askForSuccessor = () =>
    askToConfirm({
      title: t('groups.successor.title'),
      message: t('groups.successor.message'),
      action: t('groups.successor.action'),
      onConfirm: () => navigation.navigate('Members', { groupId }),
    });
  return (
    <>
      <ListRow destructive title={t('groups.leave')} onPress={askForSuccessor} />
      <ListRow destructive title={t('groups.dissolve')} {...dissolve} />
    </>
  );
}
