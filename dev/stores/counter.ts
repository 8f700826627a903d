import type { ProductId } from '@waxwing/shared/billing/products';

/** An App Store transaction, before it is dated and signed. */
export interface Sale {
  transactionId: string;
  originalTransactionId: string;
  productId: ProductId;
  appAccountToken?: string;
  purchaseDate: number;
  expiresDate?: number;
}

export type Order = Pick<Sale, 'productId'> & Partial<Sale>;

export interface Announcement {
  notificationType: string;
  subtype?: string;
  sale: Sale;
  renewal?: { autoRenewStatus: number };
}

/** What a phone asks of the local App Store. */
export interface Counter {
  sell: (order: Order) => Promise<Sale>;
  sign: (sale: Sale) => Promise<string>;
  /** Ends a subscription now, and notifies the server. */
  expire: (sale: Sale) => Promise<unknown>;
}

/** The counter of a local App Store that listens at `url`. */
export function remoteCounter(url: string): Counter {
  const asking =
    <Answer>(action: keyof Counter) =>
    async (input: object) => {
      const response = await fetch(`${url}/${action}`, {
        method: 'POST',
        body: JSON.stringify(input),
      });
      if (!response.ok) throw new Error(`The local store answered ${response.status}.`);
      return (await response.json()) as Promise<Answer>;
    };
  return { sell: asking('sell'), sign: asking('sign'), expire: asking('expire') };
}
