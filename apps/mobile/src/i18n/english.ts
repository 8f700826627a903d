import type { ErrorCode } from '@waxwing/shared/errors';
import { accountErrors } from './en/account-errors';
import { chats, picker } from './en/chats';
import { common, commonErrors, tabs } from './en/common';
import { contacts } from './en/contacts';
import { conversation, conversationErrors } from './en/conversation';
import { groupErrors } from './en/groups';
import { me } from './en/me';
import { onboarding } from './en/onboarding';

const errors = {
  ...accountErrors,
  ...commonErrors,
  ...conversationErrors,
  ...groupErrors,
} satisfies Record<ErrorCode, string>;

export const english = {
  chats,
  common,
  contacts,
  conversation,
  errors,
  me,
  onboarding,
  picker,
  tabs,
};
