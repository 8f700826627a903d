import { getsGroupKey, type Seat } from '../groups/roster';

/** A provisional seat's keys are known to its maker, and a keyless one awaits an admin. */
export const isFullySeated = (seat: Seat) => !seat.invitedBy && getsGroupKey(seat);
