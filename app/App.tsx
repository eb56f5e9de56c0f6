import '../global.css';

import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ToastHost } from '@/components';
import { FacilityProvider } from '@/context/FacilityContext';
import { ServicesProvider } from '@/context/ServicesContext';
import { SessionProvider, useSession } from '@/context/SessionContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { UserDataProvider } from '@/context/UserDataContext';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { UserRefresh } from '@/features/auth/UserRefresh';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/platform/types';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ErrorBoundary>
              <SessionProvider>
                <SessionContent />
              </SessionProvider>
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}

function SessionContent(): ReactElement {
  const { session, expireSession } = useSession();
  if (!session) return <SignInScreen />;
  return (
    <UserDataProvider user={session.user} token={session.token} onUnauthenticated={expireSession}>
      <UserRefresh />
      {/* Inside the provider, so that the outbox keeps sending after a screen has crashed. */}
      <ErrorBoundary>
        <FacilityProvider>
          <RootNavigator />
        </FacilityProvider>
      </ErrorBoundary>
    </UserDataProvider>
  );
}
