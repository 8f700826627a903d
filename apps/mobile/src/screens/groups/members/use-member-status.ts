import type { Member } from '@waxwing/client/groups/members';
import { useTranslation } from 'react-i18next';
import { useUntil } from '../../../hooks/use-until';

/** What is out of the ordinary about a member just now, if anything. */
export function useMemberStatus({ claim, mutedUntil, invited }: Member): string | undefined {
  const { t } = useTranslation();
  const until = useUntil();
  if (mutedUntil) return t('groups.mutedUntil', { time: until(mutedUntil) });
  if (claim) return t(claim.maturesAt ? 'groups.claim.waiting.title' : 'groups.claim.vetoed.title');
  return invited ? t('groups.members.invited') : undefined;
}
