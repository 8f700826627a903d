import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PromptHost } from './components/PromptHost';
import { ToastHost } from './components/ToastHost';
import { ScriptProvider } from './i18n/ScriptProvider';
import { ThemeProvider } from './theme/ThemeProvider';

/** The screens, and what floats above all of them. */
export function Shell({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView role="main">
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <ScriptProvider>
              {children}
              <PromptHost />
              <ToastHost />
            </ScriptProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
