import { CODE_LIFETIME_MS } from '@waxwing/shared/accounts/limits';
import { REVOCATION_LIFETIME_MS } from '@waxwing/shared/devices/limits';
import { ALIAS_LIFETIME_DAYS } from '@waxwing/shared/groups/limits';
import { ATTACHMENT_LIFETIME_MS } from '@waxwing/shared/media/limits';
import { ENVELOPE_LIFETIME_MS } from '@waxwing/shared/relay/limits';
import { HANDLED_TICKET_LIFETIME_MS } from '@waxwing/shared/support/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { BAG_LIFETIME_MS } from '@waxwing/shared/wallet/limits';
import type { Settings } from '../settings';

/** The terms and the privacy policy quote the limits that the code keeps, so they cannot drift. */
export const pageFacts = (settings: Settings) => ({
  legalName: settings.LEGAL_NAME,
  contactEmail: settings.CONTACT_EMAIL,
  codeMinutes: CODE_LIFETIME_MS / MINUTE_MS,
  envelopeDays: ENVELOPE_LIFETIME_MS / DAY_MS,
  attachmentDays: ATTACHMENT_LIFETIME_MS / DAY_MS,
  aliasDays: ALIAS_LIFETIME_DAYS,
  revocationDays: REVOCATION_LIFETIME_MS / DAY_MS,
  ticketDays: HANDLED_TICKET_LIFETIME_MS / DAY_MS,
  bagHours: BAG_LIFETIME_MS / HOUR_MS,
});
