import type { Badge } from '@waxwing/shared/billing/tiers';
import type { SeatProfile } from '@waxwing/shared/groups/post-header';
import { badgeColumns, seatBadge } from '../billing/badges';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { groupMembers } from '../db/schema/groups';
import { seatAvatarId } from '../media/seat-avatars';

export interface Occupant extends Badge {
  groupId: string;
  seatId: string;
  nickname: string;
  avatarId: string | null;
}

export const occupantColumns = {
  groupId: groupMembers.groupId,
  seatId: groupMembers.seatId,
  nickname: users.nickname,
  avatarId: users.avatarId,
  ...badgeColumns,
};

/** What every member may see of the account in a seat. None of it identifies the account. */
export const profileOf = ({ settings, clock }: Context, occupant: Occupant): SeatProfile => ({
  nickname: occupant.nickname,
  avatarId: seatAvatarId(settings, occupant),
  ...seatBadge(occupant, clock()),
});
