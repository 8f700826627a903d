import { getDeviceLists, registerDevice } from '@waxwing/shared/accounts/endpoints';
import {
  finishLink,
  getDeviceActivity,
  getGrant,
  getHandoverWindow,
  getRevocation,
  givePiece,
  linkDevice,
  listOffers,
  offerDevice,
  revokeDevices,
  signOutDevice,
  takePiece,
} from '@waxwing/shared/devices/endpoints';
import type { Context } from '../context';
import { readDeviceLists } from '../devices/chain';
import { fetchPiece, readWindow, savePiece } from '../devices/handover';
import { closeLink, grantLink, readGrant, readOffers, saveOffer } from '../devices/linking';
import { admitDevice } from '../devices/registration';
import { readActivity, readRevocation, revoke } from '../devices/revocation';
import { signOut } from '../devices/sign-out';
import { anySession } from './any-session';
import type { Router } from './router';

export function serveDevices(router: Router, context: Context) {
  const { db } = context;
  const newcomer = router.guardedBy(anySession(context));
  newcomer(registerDevice, (input, session) => admitDevice(context, session, input));
  newcomer(offerDevice, (input, session) => saveOffer(context, session, input));
  newcomer(getGrant, (_, session) => readGrant(context, session));
  newcomer(finishLink, (_, session) => closeLink(context, session));

  router.device(getDeviceLists, ({ userId }) => readDeviceLists(db, userId));
  router.device(getDeviceActivity, (_, caller) => readActivity(context, caller));
  router.device(listOffers, (_, caller) => readOffers(context, caller));
  router.device(linkDevice, (input, caller) => grantLink(context, caller, input));
  router.device(revokeDevices, ({ list }, caller) => revoke(context, caller, list));
  router.anyone(signOutDevice, (farewell) => signOut(context, farewell));
  router.anyone(getRevocation, ({ deviceId }) => readRevocation(context, deviceId));

  router.device(getHandoverWindow, ({ deviceId }, caller) => readWindow(db, caller, deviceId));
  router.device(givePiece, (piece, caller) => savePiece(context, caller, piece));
  router.device(takePiece, ({ position }, caller) => fetchPiece(context, caller, position));
}
