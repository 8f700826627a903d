import { useNavigation } from '@react-navigation/native';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useJoinRequests } from '../../../queries/group-members';
import { useGroupOf } from '../../../queries/groups';
import { endingOf, moderates } from '../my-place';

/** Above a conversation, where an admin is far more often than in Group info. */
export function JoinRequestsBanner({ chat }: { chat: ConversationRef }) {
  const group = useGroupOf(chat).data;
  const isMyJob = group?.approveJoins && moderates(group) && !endingOf(group);
  return isMyJob ? <WaitingRow groupId={chat.id} /> : null;
}

function WaitingRow({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useJoinRequests(groupId).data?.total;
  if (!count) return null;
  return (
    <ListRow
      drillDown
      icon="personAdd"
      title={t('groups.requests.count', { count })}
      onPress={() => navigation.navigate('JoinRequests', { groupId })}
    />
  );
}
