import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { MenuHint } from '../../../components/MenuHint';
import { useMessenger } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { useInviteLinks } from '../../../queries/groups';
import { askToConfirm, showMenu } from '../../../store/prompt';
import { showToast } from '../../../store/toast';

/** By group, since sealing a key to thousands goes on after the screen that began it has closed. */
export const useRemovalProgress = create<Partial<Record<string, { done: number; total: number }>>>(
  () => ({}),
);

interface Removal {
  seatIds: string[];
  /** When it is one person. */
  name?: string;
}

/** Removes members after a question, which offers to reset the invite link if one is open. */
export function useRemoval(groupId: string, onSuccess: () => void) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const hasOpenLink = Boolean(useInviteLinks(groupId).data?.length);
  const whoIs = ({ seatIds, name }: Removal) =>
    name ?? t('groups.memberCount', { count: seatIds.length });

  const { run, busy } = useAction(
    async (removal: Removal & { resetLink: boolean }) => {
      useRemovalProgress.setState({ [groupId]: { done: 0, total: 0 } });
      try {
        if (removal.resetLink) await groups.links.reset(groupId);
        await groups.remove(groupId, removal.seatIds, (progress) =>
          useRemovalProgress.setState({ [groupId]: progress }),
        );
      } finally {
        useRemovalProgress.setState({ [groupId]: undefined });
      }
      showToast(t('groups.removal.done', { who: whoIs(removal) }));
    },
    { onSuccess },
  );

  function ask(removal: Removal) {
    const start = (resetLink: boolean) => () => run({ ...removal, resetLink });
    const title = t('groups.removal.title', { who: whoIs(removal) });
    const message = t('groups.removal.message');
    const action = t('groups.removal.action');
    if (!hasOpenLink) {
      askToConfirm({ title, message, action, destructive: true, onConfirm: start(false) });
      return;
    }
    showMenu({
      title,
      content: <MenuHint>{`${message} ${t('groups.removal.linkIsOpen')}`}</MenuHint>,
      choices: [
        { label: action, icon: 'personRemove', destructive: true, onPress: start(false) },
        {
          label: t('groups.removal.andReset'),
          icon: 'link',
          destructive: true,
          onPress: start(true),
        },
      ],
    });
  }
  return { ask, busy };
}
