import { z } from 'zod';
import { defineEvent } from '../contracts';
import { uuid } from '../fields';
import { profile } from './profile';

/** To everyone who has the account on their contact list. */
export const profileChanged = defineEvent('profile.changed', profile);

/** Carries no lists: an event that waited in a queue could undo a newer chain. */
export const devicesChanged = defineEvent('devices.changed', z.object({ userId: uuid }));
