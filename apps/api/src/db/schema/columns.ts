import { bigint, customType } from 'drizzle-orm/pg-core';

/** A bigint that JavaScript holds exactly: a sequence number, or milliseconds since the epoch. */
export const wholeNumber = (name: string) => bigint(name, { mode: 'number' });

export const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
