import type { Settings } from '../settings';
import { apnsGateway, APPLE_ORIGINS } from './apns/gateway';
import type { PushGateways } from './gateway';
import { webPushGateway } from './web/gateway';

export const realGateways = (settings: Settings): PushGateways => ({
  apns: settings.APNS_KEY && apnsGateway(settings.APNS_KEY, APPLE_ORIGINS, Date.now),
  webPush: webPushGateway(settings, Date.now),
});
