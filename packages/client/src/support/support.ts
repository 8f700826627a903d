import { toBase64 } from '@waxwing/shared/bytes';
import {
  getContactAddress,
  sendFeedback,
  sendReport,
  type NewReport,
} from '@waxwing/shared/support/endpoints';
import { checkFeedback, checkReportWords } from '@waxwing/shared/support/typed';
import type { Core } from '../core';

interface Feedback {
  text: string;
  appVersion: string;
  /** A JPEG. */
  screenshot?: Uint8Array;
}

/** What a person says to the operator. It is not sealed, since the operator is its reader. */
export const createSupport = ({ api, newId }: Core) => ({
  contactAddress: async () => (await api.call(getContactAddress, {})).email,

  sendFeedback: async ({ text, appVersion, screenshot }: Feedback) => {
    await api.call(sendFeedback, {
      id: newId(),
      text: checkFeedback(text),
      appVersion,
      screenshot: screenshot && toBase64(screenshot),
    });
  },

  report: async ({ target, reason, text }: Omit<NewReport, 'id'>) => {
    await api.call(sendReport, {
      id: newId(),
      target,
      reason,
      text: checkReportWords(reason, text),
    });
  },
});
