import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext, SessionContext } from '@/context/app-context';
import { createI18n, getDeviceLanguage } from '@/locales/i18n';
import { watchNetwork } from '@/services/network';
import type { Services } from '@/services/services';
import { createSessionStore } from '@/stores/session-store';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [sessionStore] = useState(() => createSessionStore(services.tokenStorage));
  const [i18n] = useState(() => createI18n(getDeviceLanguage()));
  // It serves the sign-in requests. Each learner has a client of their own.
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } }),
  );

  useEffect(() => {
    watchNetwork();
    void sessionStore.getState().restoreSession();
  }, [sessionStore]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <SessionContext value={sessionStore}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </I18nextProvider>
        </SessionContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
