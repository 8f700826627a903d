import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { appStoreVerifier } from '@waxwing/api/billing/app-store/verifier';
import { BUNDLE_ID } from '@waxwing/api/billing/settings';
import { appStoreNotification } from '@waxwing/shared/billing/endpoints';
import { findPlan } from '@waxwing/shared/billing/products';
import type { Clock } from '@waxwing/shared/time';
import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import { serveOnLoopback } from '../loopback';
import { createChain, createRoot } from './certificates';
import type { Announcement, Counter, Order, Sale } from './counter';

const LOCAL_APP_ID = 1_234_567_890;

/** As real sales, so that they count for any account. Only a server handed this root believes them. */
const APP = { bundleId: BUNDLE_ID, environment: 'Production' };

type Chain = Awaited<ReturnType<typeof createChain>>;

function openCounter(chain: Chain, serverUrl: string, clock: Clock) {
  const signNow = (payload: object) => chain.sign({ ...APP, signedDate: clock(), ...payload });
  const sign = (sale: Sale) => signNow({ quantity: 1, ...sale });

  function sell(order: Order): Promise<Sale> {
    const transactionId = randomUUID();
    const { originalTransactionId = transactionId, purchaseDate = clock() } = order;
    const plan = findPlan(order.productId);
    const expiresDate = plan && addMonths(purchaseDate, plan.months).getTime();
    const sale = { transactionId, expiresDate, ...order, originalTransactionId, purchaseDate };
    return Promise.resolve(sale);
  }

  async function signNotification({ sale, renewal, ...kind }: Announcement) {
    const data = {
      ...APP,
      appAppleId: LOCAL_APP_ID,
      signedTransactionInfo: await sign(sale),
      signedRenewalInfo: renewal && (await signNow(renewal)),
    };
    const envelope = { notificationUUID: randomUUID(), version: '2.0', signedDate: clock() };
    return chain.sign({ ...kind, ...envelope, data });
  }

  async function post(signedPayload: string) {
    const { status } = await fetch(serverUrl + appStoreNotification.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ signedPayload }),
    });
    return status;
  }

  const notify = async (announcement: Announcement) => post(await signNotification(announcement));

  const expire = (sale: Sale) =>
    notify({
      notificationType: 'EXPIRED',
      subtype: 'VOLUNTARY',
      sale: { ...sale, expiresDate: clock() },
      renewal: { autoRenewStatus: 0 },
    });

  return { sell, sign, expire, notify, signNotification, post };
}

/** An App Store with a root of its own. It keeps nothing: each phone remembers its purchases. */
export async function createLocalAppStore() {
  const root = await createRoot();
  const chain = await createChain(root);
  return {
    /** The server's real check, told to trust this store. */
    verifier: appStoreVerifier({ APP_STORE_APP_ID: LOCAL_APP_ID }, root.certificate.fingerprint256),
    counterFor: (serverUrl: string, clock: Clock) => openCounter(chain, serverUrl, clock),
  };
}

const action = z.enum(['sell', 'sign', 'expire']);

export const serveCounter = (counter: Counter) =>
  serveOnLoopback(
    createServer((request, response) => {
      const answer = async () =>
        counter[action.parse(request.url?.split('/').at(-1))]((await json(request)) as Sale);
      answer().then(
        (result) => response.end(JSON.stringify(result)),
        () => response.writeHead(400).end(),
      );
    }),
  );
