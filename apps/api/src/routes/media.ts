import {
  beginUpload,
  downloadPart,
  getAvatar,
  removeAvatar,
  setAvatar,
  uploadPart,
  withdrawAttachment,
} from '@waxwing/shared/media/endpoints';
import type { Context } from '../context';
import { deleteOwnAttachment, openUpload, readPart, savePart } from '../media/attachments';
import { readAvatar, replaceAvatar } from '../media/avatars';
import type { Router } from './router';

export function serveMedia(router: Router, context: Context) {
  router.device(beginUpload, (upload, caller) => openUpload(context, caller, upload));
  router.device(uploadPart, (part, caller) => savePart(context, caller, part));
  router.device(downloadPart, (part) => readPart(context, part));
  router.device(withdrawAttachment, ({ id }, caller) => deleteOwnAttachment(context, caller, id));

  router.device(setAvatar, ({ bytes }, caller) => replaceAvatar(context, caller, bytes));
  router.device(removeAvatar, (_, caller) => replaceAvatar(context, caller));
  router.device(getAvatar, ({ avatarId }) => readAvatar(context, avatarId));
}
