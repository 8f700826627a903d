import * as endpoints from '@waxwing/shared/support/operator-endpoints';
import type { Couriers } from '../auth/delivery';
import type { Context } from '../context';
import { findAccount, readAccountRecord } from '../support/accounts';
import { readAuditTrail } from '../support/audit';
import { readLedger, settleDispute } from '../support/disputes';
import { readFeedback, readScreenshot } from '../support/feedback';
import {
  findOperator,
  sendOperatorCode,
  signOperatorIn,
  signOperatorOut,
} from '../support/operators';
import { readReports } from '../support/reports';
import { changeSuspension } from '../support/suspension';
import { changeTicket, countOpen } from '../support/tickets';
import { bearerTokenOf, routeOf, type Router } from './router';

export function serveOperators(router: Router, context: Context, couriers: Couriers) {
  router.anyone(endpoints.requestOperatorCode, (input, visitor) =>
    sendOperatorCode(context, couriers, { ...input, ...visitor }),
  );
  router.anyone(endpoints.startOperatorSession, (entered) => signOperatorIn(context, entered));

  const serve = router.guardedBy(async (request, rate) => {
    const operator = await findOperator(context, bearerTokenOf(request));
    await context.limiter.spend(routeOf(request), operator.email, rate);
    return operator;
  });
  serve(endpoints.endOperatorSession, (_, who) => signOperatorOut(context, who));

  serve(endpoints.getOpenCounts, () => countOpen(context));
  serve(endpoints.listFeedback, (query) => readFeedback(context, query));
  serve(endpoints.getScreenshot, ({ number }) => readScreenshot(context, number));
  serve(endpoints.listReports, (query) => readReports(context, query));
  serve(endpoints.setTicketState, (change, who) => changeTicket(context, who, change));

  serve(endpoints.lookUpAccount, ({ name }, who) => findAccount(context, who, name));
  serve(endpoints.getAccountRecord, ({ userId }, who) => readAccountRecord(context, who, userId));
  serve(endpoints.listLedger, (query, who) => readLedger(context, who, query));
  serve(endpoints.reverseEntry, (dispute, who) => settleDispute(context, who, dispute));
  serve(endpoints.setSuspension, (change, who) => changeSuspension(context, who, change));
  serve(endpoints.listAuditTrail, (query) => readAuditTrail(context, query));
}
