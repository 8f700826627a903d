import type { Group } from '@waxwing/client/groups/view';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { askToConfirm } from '../../store/prompt';

/** A group always has an owner, so the owner's way out is to dissolve it. */
export function ExitRow({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const way = group.myRole === 'owner' ? 'dissolve' : 'leave';
  const exit = useAction(() => groups[way](group.id));
  const confirm = () =>
    askToConfirm({
      title: t(`groups.${way}.title`, { name: group.name }),
      message: t(`groups.${way}.message`),
      action: t(`groups.${way}.action`),
      destructive: true,
      onConfirm: exit.run,
    });
  return (
    <ListRow
      destructive
      icon={way === 'leave' ? 'leave' : 'trash'}
      title={t(`groups.${way}.action`)}
      busy={exit.busy}
      onPress={confirm}
    />
  );
}
