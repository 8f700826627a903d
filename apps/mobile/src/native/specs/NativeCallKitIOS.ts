import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface NativeCallAction {
  callId: string;
  action: 'accept' | 'end' | 'mute' | 'unmute';
}

export interface Spec extends TurboModule {
  /** False in mainland China and in the simulator, where the rest does nothing. */
  isAvailable: () => boolean;
  /** Begins to emit `onAction`, starting with what came before JavaScript ran. */
  start: () => void;
  /** Rings, or names a call that already rings for a push. */
  ring: (callId: string, name: string, video: boolean) => void;
  /** Tells CallKit what was done in the app. It ignores a call that it has not rung for. */
  answer: (callId: string, muted: boolean) => void;
  end: (callId: string) => void;
  readonly onAction: CodegenTypes.EventEmitter<NativeCallAction>;
}

export const nativeCallKit = () => TurboModuleRegistry.getEnforcing<Spec>('CallKitIOS');
