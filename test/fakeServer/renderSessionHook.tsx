import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { DeviceContext } from '@/device/DeviceContext';
import '@/locales/i18n';
import { SessionContext } from '@/security/useSession';

import type { FakeDevice } from './FakeDevice';

/** Renders `useHook` inside the providers of a screen, with the session of `device`. */
export function renderSessionHook<Result>(device: FakeDevice, useHook: () => Result) {
  // An infinite gcTime starts no timer, which would keep Jest from exiting.
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  function Providers({ children }: PropsWithChildren) {
    return (
      <DeviceContext value={device.services}>
        <SessionContext value={device.manager.session}>
          <QueryClientProvider client={client}>
            <NavigationContainer>{children}</NavigationContainer>
          </QueryClientProvider>
        </SessionContext>
      </DeviceContext>
    );
  }
  return renderHook(useHook, { wrapper: Providers }).result;
}

export const WAIT_OPTIONS = { timeout: 30_000 };
