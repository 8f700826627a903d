import { MAX_DEVICES } from '@waxwing/shared/accounts/limits';
import { MAX_CALL_SIZE } from '@waxwing/shared/calls/limits';
import type { ErrorCode } from '@waxwing/shared/errors';
import * as groups from '@waxwing/shared/groups/limits';
import * as media from '@waxwing/shared/media/limits';
import * as messages from '@waxwing/shared/messages/limits';
import * as support from '@waxwing/shared/support/limits';
import { MINUTE_MS } from '@waxwing/shared/time';
import * as wallet from '@waxwing/shared/wallet/limits';

/** What `{{limit}}` stands for in a refusal's words, in the unit that they name. */
export const ERROR_LIMITS: Partial<Record<ErrorCode, number>> = {
  BAD_BAG_COINS: wallet.MAX_BAG_COINS,
  BAD_BAG_SHARES: wallet.MAX_BAG_SHARES,
  BAD_GROUP_NAME: groups.MAX_GROUP_NAME_GRAPHEMES,
  CALL_FULL: MAX_CALL_SIZE,
  DESCRIPTION_TOO_LONG: groups.MAX_DESCRIPTION_GRAPHEMES,
  FEEDBACK_LIMIT: support.DAILY_FEEDBACK,
  FEEDBACK_TOO_SHORT: support.MIN_FEEDBACK_GRAPHEMES,
  FILE_TOO_LARGE: media.MAX_ATTACHMENT_BYTES / media.MEGABYTE,
  IMAGE_TOO_LARGE: media.MAX_IMAGE_MEGAPIXELS,
  NOTE_TOO_LONG: wallet.MAX_NOTE_GRAPHEMES,
  REPORT_LIMIT: support.DAILY_REPORTS,
  TEXT_TOO_LONG: messages.MAX_TEXT_GRAPHEMES,
  TOO_MANY_DEVICES: MAX_DEVICES,
  TOO_MANY_GROUPS: groups.MAX_GROUPS_PER_ACCOUNT,
  TOO_MANY_MENTIONS: messages.MAX_MENTIONS,
  VOICE_NOTE_TOO_LONG: media.MAX_VOICE_NOTE_MS / MINUTE_MS,
  WORDS_TOO_LONG: support.MAX_WORDS_GRAPHEMES,
};
