import type { Profile } from '@waxwing/shared/accounts/profile';
import { until } from '../until';
import type { SignedIn } from './sign-up';

/** Asks, and waits until the other has accepted or has asked too. */
export async function befriend(
  { messenger: { contacts } }: SignedIn,
  { publicId }: Pick<Profile, 'publicId'>,
) {
  await contacts.request(publicId);
  await until(`${publicId} accepts`, async () =>
    (await contacts.list()).some((one) => one.publicId === publicId && one.state === 'accepted'),
  );
}
