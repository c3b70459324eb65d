import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { type HandedIn, HandedInContext } from './hooks/useRuntime';

void preventAutoHideAsync();

const routes = require.context('../app');

// All data is on the phone: nothing waits for a network, and nothing changes unless the app changes it.
const LOCAL_DATA = {
  queries: { networkMode: 'always', retry: false, staleTime: Infinity },
  mutations: { networkMode: 'always' },
} as const;

/** The app's screens, on whatever an entry point hands in. */
export function Root({ runtime, MapSurface }: HandedIn): ReactElement {
  const [queries] = useState(() => new QueryClient({ defaultOptions: LOCAL_DATA }));
  const handedIn = useMemo(() => ({ runtime, MapSurface }), [runtime, MapSurface]);
  return (
    <HandedInContext value={handedIn}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={queries}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ExpoRoot context={routes} />
            </KeyboardProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </Provider>
    </HandedInContext>
  );
}
