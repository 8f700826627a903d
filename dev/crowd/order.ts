import { MEMBER_CAP } from '@waxwing/shared/groups/limits';
import { z } from 'zod';

export const crowdOrder = z.object({
  link: z.string(),
  size: z.coerce.number().int().min(2).max(MEMBER_CAP),
});
export type CrowdOrder = z.infer<typeof crowdOrder>;

/** Asks a running `npm run dev` to fill a group, and answers with its account of what it did. */
export async function orderCrowd(origin: string, { link, size }: CrowdOrder) {
  const query = new URLSearchParams({ link, size: String(size) }).toString();
  const response = await fetch(`${origin}/dev/crowd?${query}`, { method: 'POST' });
  const { message } = (await response.json()) as { message: string };
  if (!response.ok) throw new Error(message);
  return message;
}
