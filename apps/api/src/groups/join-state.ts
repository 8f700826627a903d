import type { JoinState } from '@waxwing/shared/groups/endpoints';
import type { Newcomer } from '@waxwing/shared/groups/entries';
import type { Roster } from '@waxwing/shared/groups/roster';
import type { MemberRow } from './membership';

export const waitOf = ({ settings }: Roster, { voucher }: Newcomer): JoinState =>
  'link' in voucher && !settings.approveJoins ? 'awaiting-key' : 'awaiting-approval';

export function joinStateOf(roster: Roster, member?: MemberRow): JoinState | undefined {
  if (member?.newcomer) return waitOf(roster, member.newcomer);
  return member?.state === 'active' ? 'member' : undefined;
}
