import { parseInviteLink } from '@waxwing/crypto/groups/invite-link';
import { makeExtras } from '@waxwing/dev/crowd/extras';
import { queueExtras } from '@waxwing/dev/crowd/fill';
import type { TestServer } from './server';

export const makeApplicants = ({ context }: TestServer, link: string, count: number) =>
  makeExtras(context, parseInviteLink(link), count);

/** Puts so many on the list of requests, for an admin to approve. */
export async function queueCrowd(server: TestServer, link: string, count: number) {
  const extras = await makeApplicants(server, link, count);
  await queueExtras(server.context, parseInviteLink(link).groupId, extras);
  return extras;
}
