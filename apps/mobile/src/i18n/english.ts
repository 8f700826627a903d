import type { ErrorCode } from '@waxwing/shared/errors';
import { accountErrors } from './en/account-errors';
import { common, commonErrors, tabs } from './en/common';
import { conversationErrors } from './en/conversation';
import { groupErrors } from './en/groups';

const errors = {
  ...accountErrors,
  ...commonErrors,
  ...conversationErrors,
  ...groupErrors,
} satisfies Record<ErrorCode, string>;

export const english = { common, errors, tabs };
