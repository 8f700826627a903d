import { randomInt } from 'node:crypto';
import type { Address } from '@waxwing/shared/accounts/address';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';

const BIRDS = ['crane', 'finch', 'heron', 'lark', 'robin', 'swift', 'tern', 'wren'];

/** Without the characters that are mistaken for each other. */
const ID_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Seven billion IDs in all: short to say, and hopeless to find at the rate of look-ups. */
const ID_SUFFIX_LENGTH = 6;

const pick = (choices: ArrayLike<string>) => choices[randomInt(choices.length)];

function generatePublicId() {
  const suffix = Array.from({ length: ID_SUFFIX_LENGTH }, () => pick(ID_ALPHABET));
  return [pick(BIRDS), '_', ...suffix].join('');
}

export async function findOrCreateUser({ db, clock }: Context, { value: address }: Address) {
  // An insert is skipped if its ID is taken, or if another sign-in has just made the account.
  for (;;) {
    const [user] = await db.select({ id: users.id }).from(users).where(eq(users.address, address));
    if (user) return user.id;
    await db
      .insert(users)
      .values({ address, publicId: generatePublicId(), createdAt: clock() })
      .onConflictDoNothing();
  }
}
