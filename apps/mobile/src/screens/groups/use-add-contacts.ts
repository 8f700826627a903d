import { useTranslation } from 'react-i18next';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { describeError } from '../../i18n/describe-error';
import { showToast } from '../../store/toast';

/** Adds whoever can be added, and says who could not and why. */
export function useAddContacts() {
  const { t } = useTranslation();
  const { groups, contacts } = useMessenger();
  return useAction(async ({ groupId, userIds }: { groupId: string; userIds: string[] }) => {
    const { refused, awaitingApproval } = await groups.add(groupId, userIds);
    const [first] = refused;
    if (first) {
      const name = (await contacts.get(first.userId))?.nickname ?? t('conversation.unknownPerson');
      const cause = describeError(t, first.refusal);
      showToast(t('groups.notAdded', { count: refused.length, name, cause }), 'failed');
    } else if (awaitingApproval) {
      showToast(t('groups.awaitingApproval'));
    }
  });
}
