import { defineEvent } from '../contracts';
import { contactEntry } from './contact';

/** To the devices of the account whose list changed. */
export const contactChanged = defineEvent('contact.changed', contactEntry);
