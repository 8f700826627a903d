import { findStanding } from '@waxwing/api/groups/membership';
import type { RunningServer } from '@waxwing/api/server';
import { chatter } from './chatter';
import { fillGroup } from './fill';
import type { CrowdOrder } from './order';

/** Fills a group, has the newcomers talk, and says how it went. */
export async function gatherCrowd(server: RunningServer, { link, size }: CrowdOrder) {
  const extras = await fillGroup(server.context, link, size);
  const [first] = extras;
  if (!first) return 'The group is that large already.';
  const standing = await findStanding(server.context.db, first.groupId, first);
  if (standing?.member.state !== 'active') return `${extras.length} have asked to join.`;
  await chatter(server, extras);
  return `${extras.length} have joined.`;
}
