import {
  acceptContact,
  blockContact,
  findUser,
  listContacts,
  removeContact,
  requestContact,
  unblockContact,
} from '@waxwing/shared/contacts/endpoints';
import { changeContact, requestByPublicId } from '../contacts/change';
import { accept, block, remove, unblock } from '../contacts/pair';
import { findByPublicId, readContacts } from '../contacts/queries';
import type { Context } from '../context';
import type { Router } from './router';

export function serveContacts(router: Router, context: Context) {
  router.device(listContacts, (_, me) => readContacts(context, me));
  router.device(findUser, ({ publicId }, me) => findByPublicId(context, me, publicId));
  router.device(requestContact, ({ publicId }, me) => requestByPublicId(context, me, publicId));
  router.device(acceptContact, ({ userId }, me) => changeContact(context, me, userId, accept));
  router.device(removeContact, ({ userId }, me) => changeContact(context, me, userId, remove));
  router.device(blockContact, ({ userId }, me) => changeContact(context, me, userId, block));
  router.device(unblockContact, ({ userId }, me) => changeContact(context, me, userId, unblock));
}
