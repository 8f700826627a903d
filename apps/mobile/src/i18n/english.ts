import type { ErrorCode } from '@waxwing/shared/errors';
import { about, supportErrors } from './en/about';
import { accountErrors } from './en/account-errors';
import { callErrors, calls } from './en/calls';
import { chats, picker } from './en/chats';
import { common, commonErrors, tabs } from './en/common';
import { contacts } from './en/contacts';
import { conversation, conversationErrors } from './en/conversation';
import { deviceErrors, devices } from './en/devices';
import { bags, gifts } from './en/gifts';
import { groupErrors } from './en/group-errors';
import { groups } from './en/groups';
import { me } from './en/me';
import { media, mediaErrors, permissions } from './en/media';
import { notifications } from './en/notifications';
import { onboarding } from './en/onboarding';
import { shop, shopErrors } from './en/shop';
import { wallet, walletErrors } from './en/wallet';

const errors = {
  ...accountErrors,
  ...callErrors,
  ...commonErrors,
  ...conversationErrors,
  ...deviceErrors,
  ...groupErrors,
  ...mediaErrors,
  ...supportErrors,
  ...shopErrors,
  ...walletErrors,
} satisfies Record<ErrorCode, string>;

export const english = {
  about,
  bags,
  calls,
  chats,
  common,
  contacts,
  conversation,
  devices,
  errors,
  gifts,
  groups,
  me,
  media,
  notifications,
  onboarding,
  permissions,
  picker,
  shop,
  tabs,
  wallet,
};
