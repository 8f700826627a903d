import { foldTyped } from '@waxwing/shared/text';
import { compact } from 'es-toolkit';
import { z } from 'zod';

export const supportSettings = {
  /** Published in About and on the public pages, as both stores demand. */
  CONTACT_EMAIL: z.string().trim().pipe(z.email('must be one e-mail address')),
  /** Who runs this server, as the terms and the privacy policy name them. */
  LEGAL_NAME: z.string().trim().default('the Waxwing team'),
  /** Who may open the back office, with commas between. Without it, nobody may. */
  OPERATOR_EMAILS: z
    .string()
    .transform((list) => compact(list.split(',').map(foldTyped)))
    .pipe(z.array(z.email('must be e-mail addresses with commas between')))
    .default([]),
};
