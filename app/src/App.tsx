import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from '@/components/CrashFallback';
import { UiProvider } from '@/components/UiProvider';
import { LocaleProvider } from '@/contexts/useLocale';
import { ServicesProvider } from '@/contexts/useServices';
import { SettingsProvider } from '@/contexts/useSettings';
import { SystemProvider } from '@/contexts/useSystem';
import { Navigation } from '@/navigation/Navigation';
import type { Device } from '@/types/device.types';

export function App({ device }: { device: Device }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary
          fallbackRender={({ error, resetErrorBoundary }) => (
            <CrashFallback device={device} error={error} onRetry={resetErrorBoundary} />
          )}
        >
          <ServicesProvider device={device}>
            <SystemProvider>
              <SettingsProvider>
                <LocaleProvider>
                  <UiProvider>
                    <Navigation />
                  </UiProvider>
                </LocaleProvider>
              </SettingsProvider>
            </SystemProvider>
          </ServicesProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
