import type { StoredKeyPair } from '@waxwing/crypto/stored-keys';
import { noop } from 'es-toolkit';
import { createApi, type Credentials } from '../api/api';
import type { HandoverProgress } from '../devices/cargo';
import type { Store } from '../store/store';
import { slot } from '../store/shelf';
import { randomId } from './random-id';
import type { SessionContext } from './session';

// What a new device saves while it is being linked, so that a restart picks up where it stopped.

export interface Application {
  /** The offer is void once this device has other keys. */
  deviceId: string;
  /** As it is shown. */
  code: string;
  oneUseKeys: StoredKeyPair;
  credentials: Credentials;
}

export interface Inheritance {
  giverId: string;
  key: string;
  nextPosition: number;
  progress: HandoverProgress;
}

export const applicationSlot = slot<Application>('link-application');
export const inheritanceSlot = slot<Inheritance>('inheritance');

export const applicantApi = (
  { http, parts }: SessionContext,
  store: Store,
  application: Application,
) =>
  createApi({
    http,
    credentials: application.credentials,
    newId: () => randomId(parts.primitives),
    save: (credentials) =>
      store.write((tx) => tx.put(applicationSlot, { ...application, credentials })),
    onExpired: noop,
  });
