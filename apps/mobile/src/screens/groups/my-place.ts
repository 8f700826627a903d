import type { Ending } from '@waxwing/client/groups/shelves';
import type { Group } from '@waxwing/client/groups/view';

/** How my time in the group ended, if it has. */
export const endingOf = ({ state }: Group): Ending | undefined =>
  state === 'left' || state === 'removed' || state === 'dissolved' ? state : undefined;

/** Whether I am its owner or an admin. */
export const moderates = (group: Group | null | undefined) =>
  (group?.myRole ?? 'member') !== 'member';
