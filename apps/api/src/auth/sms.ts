import { SECOND_MS } from '@waxwing/shared/time';
import axios from 'axios';
import type { AuthSettings } from './settings';

export interface Sms {
  /** `to` is in E.164. */
  send: (message: { to: string; text: string }) => Promise<void>;
}

const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS;

/** Posts each text as JSON to the gateway that the settings name, if they name one. */
export function gatewaySms({
  SMS_GATEWAY_URL: url,
  SMS_GATEWAY_TOKEN: token,
}: Pick<AuthSettings, 'SMS_GATEWAY_URL' | 'SMS_GATEWAY_TOKEN'>): Sms | undefined {
  if (!url) return undefined;
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  return {
    async send(message) {
      await axios.post(url, message, { headers, timeout: GATEWAY_TIMEOUT_MS, maxRedirects: 0 });
    },
  };
}
