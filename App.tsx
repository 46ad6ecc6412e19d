// The whole app, given everything that it needs from outside.
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionStoreContext } from './src/hooks/useSession';
import { SessionGate } from './src/navigation/SessionGate';
import { ServicesContext, type Services } from './src/services';
import { createSessionStore } from './src/stores/sessionStore';

export function App({ services }: { services: Services }): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(services));
  return (
    <ServicesContext value={services}>
      <SessionStoreContext value={sessionStore}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style="auto" />
              <SessionGate />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SessionStoreContext>
    </ServicesContext>
  );
}
