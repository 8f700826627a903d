import { appStoreVerifier, type AppStoreVerifier } from './app-store/verifier';
import { playApi, type PlayApi } from './play/api';
import type { BillingSettings } from './settings';

/** A store that the settings do not name is left out, and its purchases are refused. */
export interface Stores {
  appStore?: AppStoreVerifier;
  play?: PlayApi;
}

/** The SHA-256 fingerprint of Apple Root CA - G3, which is valid until 2039. */
const APPLE_ROOT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

const GOOGLE = {
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://androidpublisher.googleapis.com',
};

/** Whom to believe is no setting, so that no deployment can be set to accept a made-up receipt. */
export const realStores = (settings: BillingSettings): Stores => ({
  appStore: appStoreVerifier(settings, APPLE_ROOT),
  play: playApi(settings, GOOGLE),
});
