import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface NativeOffer {
  productId: string;
  basePlanId?: string;
  price: string;
}

export interface NativePurchase {
  id: string;
  productId: string;
  receipt: string;
}

/** Play must be told which plan a new one replaces. The App Store knows from the plans' group. */
export interface NativeReplacement {
  productId: string;
  receipt: string;
  /** The new plan begins when the old one runs out, and not at once. */
  deferred: boolean;
}

export interface NativeOrder {
  productId: string;
  basePlanId?: string;
  accountId: string;
  replacing?: NativeReplacement;
}

/** Rejects with the code `cancelled`, `not_allowed`, `already_owned` or `unavailable`. */
export interface Spec extends TurboModule {
  /** Connects to the store, and begins to emit `onPurchase`. */
  start: () => void;
  offers: (planIds: string[], packIds: string[]) => Promise<NativeOffer[]>;
  /** Null while the App Store awaits an approval. On Play, a pending purchase has a receipt. */
  purchase: (order: NativeOrder) => Promise<NativePurchase | null>;
  unfinished: () => Promise<NativePurchase[]>;
  heldPlans: () => Promise<NativePurchase[]>;
  /** Brings the device level with the store. It may ask the buyer to sign in. */
  sync: () => Promise<void>;
  finish: (purchaseId: string) => Promise<void>;
  readonly onPurchase: CodegenTypes.EventEmitter<NativePurchase>;
}

export const nativeBilling = TurboModuleRegistry.getEnforcing<Spec>('Billing');
