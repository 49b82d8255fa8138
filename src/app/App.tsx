import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ThemeProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import type {Adapters} from '../platform/Adapters';
import {ServicesContext} from '../services/ServicesContext';
import {createTheme} from '../theme/createTheme';
import {DEFAULT_PALETTE} from '../theme/palettes';
import {AppShell} from './AppShell';
import {ErrorBoundary} from './ErrorBoundary';
import {FailureScreen} from './FailureScreen';
import {useStartup} from './useStartup';

/** The theme of the failure screens, which cannot depend on the stored settings. */
const FAILURE_THEME = createTheme(DEFAULT_PALETTE, true);

export function App({adapters}: {adapters: Adapters}): ReactElement {
  const startup = useStartup(adapters);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={FAILURE_THEME}>
          {startup.status === 'failed' && (
            <FailureScreen
              title="Could not open your data"
              message="Nothing was deleted. If the phone is full, free up some space, then try again."
              onRetry={startup.retryStartup}
            />
          )}
          {startup.status === 'ready' && (
            <ServicesContext value={startup.services}>
              <ErrorBoundary>
                <AppShell />
              </ErrorBoundary>
            </ServicesContext>
          )}
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
