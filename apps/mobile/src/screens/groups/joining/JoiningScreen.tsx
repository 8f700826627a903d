import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Spinner } from '../../../components/Spinner';
import { useMessenger } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useLeaveWhen } from '../../../hooks/use-leave-when';
import { describeCode } from '../../../i18n/describe-error';
import { useGroup, usePendingJoins } from '../../../queries/groups';
import { endingOf } from '../my-place';
import { useEnterGroup } from '../use-enter-group';
import { Doorstep } from './Doorstep';

/** The wait for an admin or for the key. It gives way to the conversation once I am in. */
export function JoiningScreen({ route }: StaticScreenProps<{ groupId: string; name: string }>) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const { groupId } = route.params;
  const pending = usePendingJoins().data?.find((join) => join.groupId === groupId);
  // With no request left, the server has seated me and the roster is on its way.
  const state = pending?.state ?? 'awaiting-key';
  const status = t(`groups.join.states.${state}.status`);
  const withdraw = useAction(() => groups.joining.withdraw(groupId));
  useLeaveWhen(withdraw.done);
  useAnnouncement(status);
  const group = useGroup(groupId).data;
  useEnterGroup(group && !endingOf(group) ? groupId : undefined);

  const footer = pending && (
    <Button
      variant="secondary"
      label={t(state === 'declined' ? 'groups.join.dismiss' : 'groups.join.withdraw')}
      busy={withdraw.busy}
      onPress={withdraw.run}
    />
  );
  return (
    <Doorstep
      {...route.params}
      status={status}
      refusal={pending?.failure && describeCode(t, pending.failure)}
      message={t(`groups.join.states.${state}.message`)}
      footer={footer}
    >
      {state === 'awaiting-key' && <Spinner />}
    </Doorstep>
  );
}
