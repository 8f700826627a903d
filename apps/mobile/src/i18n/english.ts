import type { ErrorCode } from '@waxwing/shared/errors';
import { common, commonErrors, tabs } from './en/common';
import { conversationErrors } from './en/conversation';
import { groupErrors } from './en/groups';

const errors = {
  ...commonErrors,
  ...conversationErrors,
  ...groupErrors,
  NOT_A_CONTACT: 'Only contacts can do this.',
} satisfies Record<ErrorCode, string>;

export const english = { common, errors, tabs };
