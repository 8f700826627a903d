import { useNavigation } from '@react-navigation/native';
import { cleanName } from '@waxwing/shared/text';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../brand/Avatar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { usePendingJoins } from '../../../queries/groups';

/** The groups that I am waiting to enter, as rows above my chats. */
export function PendingJoins() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return usePendingJoins().data?.map(({ groupId, name, state }) => (
    <ListRow
      key={groupId}
      leading={<Avatar id={groupId} />}
      title={
        <Text variant="strong" numberOfLines={1}>
          {cleanName(name)}
        </Text>
      }
      subtitle={t(`groups.join.states.${state}.status`)}
      trailing={<Icon name={state === 'declined' ? 'block' : 'clock'} size={18} tone="quiet" />}
      onPress={() => navigation.navigate('Joining', { groupId, name })}
    />
  ));
}
