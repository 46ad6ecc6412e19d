// Shows Sign-in or the signed-in app, laid out in the direction of the app's language.
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrashGuard } from '../components/CrashGuard';
import { ToastHost } from '../components/ToastHost';
import { useLaunch } from '../hooks/useLaunch';
import { SessionContext, useSessionStore } from '../hooks/useSession';
import { useDirection } from '../i18n/useLanguage';
import { SignInScreen } from '../screens/SignInScreen';
import { AppNavigator } from './AppNavigator';
import { Workplace } from './Workplace';

/** Offline, react-query would hold a call and make it later. Take over must fail instead. */
const FAIL_AT_ONCE = { networkMode: 'always', retry: false } as const;

export function SessionGate(): ReactElement | null {
  const isReady = useLaunch();
  const session = useSessionStore((state) => state.session);
  const direction = useDirection();
  if (!isReady) return null;
  return (
    <View testID="app-layout" style={[styles.app, { direction }]}>
      <CrashGuard>
        <ServerCalls key={session?.userId}>
          {session ? (
            <SessionContext value={session}>
              <Workplace>
                <AppNavigator />
              </Workplace>
            </SessionContext>
          ) : (
            <SignInScreen />
          )}
        </ServerCalls>
      </CrashGuard>
      <ToastHost />
    </View>
  );
}

/** Keyed by user above, so that one person's results never reach the next. */
function ServerCalls({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: FAIL_AT_ONCE, mutations: FAIL_AT_ONCE } }),
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
