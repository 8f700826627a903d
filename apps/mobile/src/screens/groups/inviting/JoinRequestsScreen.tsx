import type { Group } from '@waxwing/client/groups/view';
import type { JoinRequest } from '@waxwing/shared/groups/endpoints';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Avatar } from '../../../brand/Avatar';
import { AppBar } from '../../../components/AppBar';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Loaded } from '../../../components/Loaded';
import { PersonName } from '../../../components/PersonName';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { useMessenger } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { useNow } from '../../../hooks/use-now';
import { useFormats } from '../../../i18n/formats';
import { useJoinRequests } from '../../../queries/group-members';
import { GroupGate, type GroupScreenProps } from '../GroupGate';
import { AnswerAll } from './AnswerAll';

export function JoinRequestsScreen({ route }: GroupScreenProps) {
  const { t } = useTranslation();
  return (
    <GroupGate {...route.params} adminsOnly title={t('groups.requests.title')}>
      {(group) => <JoinRequests group={group} />}
    </GroupGate>
  );
}

function JoinRequests({ group: { id, approveJoins } }: { group: Group }) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useJoinRequests(id);
  const count = query.data?.total ?? 0;
  return (
    <Screen
      header={<AppBar title={t('groups.requests.title')} />}
      footer={query.data && count > 1 && <AnswerAll groupId={id} {...query.data} />}
      scroll={false}
    >
      <Loaded query={query}>
        {({ requests }) =>
          count === 0 ? (
            <EmptyState
              icon="personAdd"
              title={t('groups.requests.none')}
              message={t(approveJoins ? 'groups.requests.noneHint' : 'groups.requests.offHint')}
            />
          ) : (
            <FlatList
              data={requests}
              keyExtractor={({ seatId }) => seatId}
              renderItem={({ item }) => (
                <RequestRow groupId={id} request={item} now={now} onAnswered={query.refetch} />
              )}
              windowSize={5}
              ListHeaderComponent={
                <SectionLabel>{t('groups.requests.count', { count })}</SectionLabel>
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

interface RequestRowProps {
  groupId: string;
  request: JoinRequest;
  now: number;
  onAnswered: () => Promise<unknown>;
}

const RequestRow = memo(function RequestRow({
  groupId,
  request,
  now,
  onAnswered,
}: RequestRowProps) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const formats = useFormats();
  const { seatId, nickname: name, account, requestedAt } = request;
  const answer = useAction(async (verdict: 'approve' | 'decline') => {
    await groups.requests[verdict](groupId, [seatId]);
    await onAnswered();
  });
  const buttons = (
    <>
      <IconButton
        icon="close"
        tone="quiet"
        label={t('groups.requests.decline', { name })}
        onPress={() => answer.run('decline')}
      />
      <IconButton
        icon="check"
        tone="accent"
        label={t('groups.requests.approve', { name })}
        onPress={() => answer.run('approve')}
      />
    </>
  );
  return (
    <ListRow
      leading={<Avatar id={seatId} avatarId={request.avatarId} />}
      title={<PersonName person={request} />}
      subtitle={formats.facts(formats.moment(requestedAt, now), account?.publicId)}
      busy={answer.busy}
      actions={!answer.busy && buttons}
    />
  );
});
