import { Refusal } from '@waxwing/shared/errors';
import { MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import axios, { isAxiosError } from 'axios';
import { SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { BUNDLE_ID, type BillingSettings } from '../settings';
import { productPurchase, subscriptionPurchase, voidedPage } from './resources';
import type { VoidedPurchase } from './resources';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A phone waits for up to three of these calls, and gives up after 15 seconds. */
const TIMEOUT_MS = 5 * SECOND_MS;

/** Google's access tokens last an hour. */
const TOKEN_REUSE_MS = 50 * MINUTE_MS;

/** The purchase token is malformed, another app's, or long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];

interface Addresses {
  tokenUrl: string;
  apiUrl: string;
}

type ServiceAccount = NonNullable<BillingSettings['PLAY_SERVICE_ACCOUNT']>;

export type PlayApi = NonNullable<ReturnType<typeof playApi>>;

async function fetchAccessToken({ email, key }: ServiceAccount, tokenUrl: string) {
  const assertion = await new SignJWT({ scope: SCOPE, iss: email, aud: tokenUrl })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('10 minutes')
    .sign(key);
  const grant = { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion };
  const answer = await axios.post(tokenUrl, new URLSearchParams(grant), { timeout: TIMEOUT_MS });
  return z.object({ access_token: z.string() }).parse(answer.data).access_token;
}

function authorizedClient(account: ServiceAccount, { tokenUrl, apiUrl }: Addresses) {
  const tokens = new LRUCache<string, string>({
    max: 1,
    ttl: TOKEN_REUSE_MS,
    fetchMethod: () => fetchAccessToken(account, tokenUrl),
  });
  const baseURL = `${apiUrl}/androidpublisher/v3/applications/${BUNDLE_ID}/purchases`;
  const client = axios.create({ baseURL, timeout: TIMEOUT_MS, maxRedirects: 0 });
  client.interceptors.request.use(async (request) => {
    request.headers.setAuthorization(`Bearer ${await tokens.forceFetch(SCOPE)}`);
    return request;
  });
  return client;
}

function refuseUnknown(error: unknown): never {
  // Only calls for a purchase have a base address. A refused sign-in is our fault, not the buyer's.
  const isAboutPurchase = isAxiosError(error) && error.config?.baseURL !== undefined;
  const isUnknown = isAboutPurchase && NO_SUCH_PURCHASE.includes(error.status ?? 0);
  throw isUnknown ? new Refusal('BAD_RECEIPT') : error;
}

/** The Play Developer API, if the settings name a service account for it. */
export function playApi(
  { PLAY_SERVICE_ACCOUNT: account }: Pick<BillingSettings, 'PLAY_SERVICE_ACCOUNT'>,
  addresses: Addresses,
) {
  if (!account) return undefined;
  const client = authorizedClient(account, addresses);
  const pathOf = (resource: string, token: string) =>
    `${resource}/tokens/${encodeURIComponent(token)}`;
  const read = async (resource: string, token: string) =>
    (await client.get<unknown>(pathOf(resource, token)).catch(refuseUnknown)).data;

  async function voided(token?: string): Promise<VoidedPurchase[]> {
    // Type 1 takes in subscriptions too.
    const params = { type: 1, includeQuantityBasedPartialRefund: true, token };
    const page = voidedPage.parse((await client.get('voidedpurchases', { params })).data);
    const next = page.tokenPagination?.nextPageToken;
    return next ? page.voidedPurchases.concat(await voided(next)) : page.voidedPurchases;
  }

  return {
    subscription: async (token: string) =>
      subscriptionPurchase.parse(await read('subscriptionsv2', token)),
    product: async (token: string) => productPurchase.parse(await read('productsv2', token)),
    acknowledge: (productId: string, token: string) =>
      client.post(`${pathOf(`subscriptions/${productId}`, token)}:acknowledge`, {}),
    consume: (productId: string, token: string) =>
      client.post(`${pathOf(`products/${productId}`, token)}:consume`),
    /** What was refunded or charged back in the last 30 days. */
    voided: () => voided(),
  };
}
