import type { SignedDeviceList } from '@waxwing/shared/accounts/device-list';
import type { WhoCanAddMe } from '@waxwing/shared/accounts/profile';
import type { Tier } from '@waxwing/shared/billing/tiers';
import type { ContactState } from '@waxwing/shared/contacts/contact';
import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { wholeNumber } from './columns';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  address: text('address').notNull(),
  publicId: text('public_id').notNull(),
  canChangeId: boolean('can_change_id').notNull().default(true),
  nickname: text('nickname').notNull().default(''),
  avatarId: uuid('avatar_id'),
  whoCanAddMe: text('who_can_add_me').$type<WhoCanAddMe>().notNull().default('anyone'),
  tier: text('tier').$type<Tier>().notNull().default('none'),
  tierExpiresAt: wholeNumber('tier_expires_at'),
  createdAt: wholeNumber('created_at').notNull(),
});

export const devices = pgTable('devices', {
  id: uuid('id').primaryKey(),
  userId: uuid('user_id').notNull(),
  identityKey: text('identity_key').notNull(),
  lastSeenAt: wholeNumber('last_seen_at').notNull(),
  signedOut: boolean('signed_out').notNull().default(false),
});

export const deviceLists = pgTable('device_lists', {
  userId: uuid('user_id').notNull(),
  position: integer('position').notNull(),
  list: jsonb('list').$type<SignedDeviceList>().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text('address_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  wrongGuesses: integer('wrong_guesses').notNull(),
  usedByAttempt: uuid('used_by_attempt'),
  expiresAt: wholeNumber('expires_at').notNull(),
});

export const sessions = pgTable('sessions', {
  id: uuid('id').primaryKey(),
  userId: uuid('user_id').notNull(),
  deviceId: uuid('device_id'),
  rotationId: uuid('rotation_id').notNull(),
  expiresAt: wholeNumber('expires_at').notNull(),
});

export const contacts = pgTable('contacts', {
  ownerId: uuid('owner_id').notNull(),
  contactId: uuid('contact_id').notNull(),
  state: text('state').$type<ContactState>().notNull(),
  createdAt: wholeNumber('created_at').notNull(),
});
