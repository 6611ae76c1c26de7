import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RuntimeContext } from './RuntimeContext';
import type { Runtime } from './startRuntime';

type Props = { runtime: Runtime; children: ReactNode };

export function AppProviders({ runtime, children }: Props) {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
