import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** iOS fills in the first three, and Android the address and the last two. */
export interface NativePushToken {
  address: string;
  voipAddress?: string;
  sandbox?: boolean;
  publicKey?: string;
  authSecret?: string;
}

/** A push's own fields, or the type `token` when the token has changed. */
export interface NativePushEvent {
  type: string;
  callId?: string;
}

export interface Spec extends TurboModule {
  /** Begins to emit `onEvent`, starting with what came before JavaScript ran. */
  start: () => void;
  /** Null on a phone with no push service. */
  requestToken: (serverKey: string) => Promise<NativePushToken | null>;
  keepRunning: (on: boolean) => void;
  readonly onEvent: CodegenTypes.EventEmitter<NativePushEvent>;
}

export const nativePush = TurboModuleRegistry.getEnforcing<Spec>('Push');
