import { lockGroup } from '@waxwing/api/groups/membership';
import { enqueue } from '@waxwing/api/groups/queue';
import { primitives } from '@waxwing/api/primitives';
import { linkSponsor, parseInviteLink } from '@waxwing/crypto/groups/invite-link';
import { generateSeatKeys, sponsorSeat } from '@waxwing/crypto/groups/seat';
import { MAX_SEATS_PER_ENTRY } from '@waxwing/shared/groups/limits';
import { chunk } from 'es-toolkit';
import { seedAccounts } from './seed';
import type { TestServer } from './server';

/** Accounts with no phone, each with a real seat that the link has signed for. */
export async function makeApplicants({ context }: TestServer, link: string, count: number) {
  const invite = parseInviteLink(link);
  const accounts = await seedAccounts(context, count);
  return Promise.all(
    accounts.map(async (account) => {
      const seatKeys = await generateSeatKeys(primitives);
      const candidate = await sponsorSeat(
        primitives,
        invite.groupId,
        linkSponsor(invite),
        seatKeys,
      );
      return { ...account, ...candidate, seatKeys };
    }),
  );
}

/** Puts so many on the list of requests, for an admin to approve. */
export async function queueCrowd(server: TestServer, link: string, count: number) {
  const { context } = server;
  const applicants = await makeApplicants(server, link, count);
  for (const some of chunk(applicants, MAX_SEATS_PER_ENTRY)) {
    await context.transact(async (tx) => {
      const { roster } = await lockGroup(context, tx, parseInviteLink(link).groupId);
      await enqueue(context, tx, roster, some);
    });
  }
  return applicants;
}
