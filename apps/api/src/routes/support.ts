import {
  deleteAccountByCode,
  getContactAddress,
  requestDeletionCode,
  sendFeedback,
  sendReport,
} from '@waxwing/shared/support/endpoints';
import type { Couriers } from '../auth/delivery';
import { sendCode } from '../auth/sign-in';
import type { Context } from '../context';
import { saveFeedback } from '../support/feedback';
import { saveReport } from '../support/reports';
import { eraseByCode } from '../support/web-deletion';
import type { Router } from './router';

export function serveSupport(router: Router, context: Context, couriers: Couriers) {
  router.device(sendFeedback, (feedback, caller) => saveFeedback(context, caller, feedback));
  router.device(sendReport, (report, caller) => saveReport(context, caller, report));

  router.anyone(getContactAddress, () => ({ email: context.settings.CONTACT_EMAIL }));
  router.anyone(requestDeletionCode, (input, visitor) =>
    sendCode(context, couriers, 'deletion', { ...input, ...visitor }),
  );
  router.anyone(deleteAccountByCode, (entered) => eraseByCode(context, entered));
}
