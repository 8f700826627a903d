import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { playApi } from '@waxwing/api/billing/play/api';
import { BUNDLE_ID } from '@waxwing/api/billing/settings';
import Fastify, { type FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { LOOPBACK } from '../loopback';

const EMAIL = 'billing@waxwing.test';
const PURCHASES = `/androidpublisher/v3/applications/${BUNDLE_ID}/purchases`;

interface Books {
  /** By purchase token, in the API's own shapes. Tests change them as Play would. */
  subscriptionsv2: Map<
    string,
    { acknowledgementState: string; lineItems: { productId: string }[] }
  >;
  productsv2: Map<
    string,
    { productLineItem: [{ productId: string; productOfferDetails: { consumptionState: string } }] }
  >;
  voided: object[];
  /** The HTTP methods that answer 503 for now. */
  failing: Set<string>;
}

interface Lookup {
  Params: { resource: 'subscriptionsv2' | 'productsv2'; token: string };
}

interface Confirmation {
  Params: { resource: string; productId: string; action: string };
}

function confirm(books: Books, { resource, productId, action }: Confirmation['Params']) {
  const [token = '', verb] = action.split(':');
  const subscription = books.subscriptionsv2.get(token);
  const item = books.productsv2.get(token)?.productLineItem[0];
  if (resource === 'products' && verb === 'consume' && item?.productId === productId) {
    item.productOfferDetails.consumptionState = 'CONSUMPTION_STATE_CONSUMED';
    return true;
  }
  if (resource !== 'subscriptions' || verb !== 'acknowledge') return false;
  if (!subscription?.lineItems.some((line) => line.productId === productId)) return false;
  subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
  return true;
}

function servePurchases(app: FastifyInstance, books: Books, accessToken: string) {
  app.addHook('onRequest', async ({ url, method, headers }, reply) => {
    if (!url.startsWith(PURCHASES)) return;
    if (headers.authorization !== `Bearer ${accessToken}`) await reply.code(401).send();
    else if (books.failing.has(method)) await reply.code(503).send();
  });
  app.get<Lookup>(`${PURCHASES}/:resource/tokens/:token`, ({ params }, reply) => {
    const purchase = books[params.resource].get(params.token);
    return reply.code(purchase ? 200 : 400).send(purchase);
  });
  app.post<Confirmation>(`${PURCHASES}/:resource/:productId/tokens/:action`, ({ params }, reply) =>
    reply.code(confirm(books, params) ? 204 : 400).send(),
  );
  // One to a page, so that any two need paging.
  app.get<{ Querystring: { token?: string } }>(`${PURCHASES}/voidedpurchases`, ({ query }) => {
    const next = Number(query.token ?? 0) + 1;
    return {
      voidedPurchases: books.voided.slice(next - 1, next),
      tokenPagination: next < books.voided.length ? { nextPageToken: String(next) } : undefined,
    };
  });
}

/** A server that speaks the Play Developer API, and the server's real client for it. */
export async function startLocalPlay() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const books: Books = {
    subscriptionsv2: new Map(),
    productsv2: new Map(),
    voided: [],
    failing: new Set(),
  };

  const app = Fastify();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_, body, done) => done(null, body));
  app.post<{ Body: string }>('/token', async ({ body }) => {
    const assertion = new URLSearchParams(body).get('assertion') ?? '';
    const claims = { issuer: EMAIL, audience: tokenUrl, requiredClaims: ['scope', 'iat', 'exp'] };
    await jwtVerify(assertion, publicKey, claims);
    return { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' };
  });
  servePurchases(app, books, accessToken);

  const apiUrl = await app.listen({ host: LOOPBACK, port: 0 });
  const tokenUrl = `${apiUrl}/token`;
  const settings = { PLAY_SERVICE_ACCOUNT: { email: EMAIL, key: privateKey } };
  return { ...books, api: playApi(settings, { apiUrl, tokenUrl }), close: () => app.close() };
}
