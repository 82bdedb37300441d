import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorBoundary} from './components/ErrorBoundary';
import {RootNavigator} from './navigation/RootNavigator';
import type {Services} from './services/types';
import {RuntimeContext} from './store/contexts';
import {Runtime} from './store/Runtime';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary>
            <RuntimeLoader services={services} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the launch screen up until the stored session is loaded. */
function RuntimeLoader({services}: AppProps) {
  const [runtime] = useState(() => new Runtime(services));
  const [startup, setStartup] = useState<{error?: unknown} | null>(null);

  useEffect(() => {
    runtime
      .restoreState()
      .then(
        () => setStartup({}),
        error => setStartup({error}),
      )
      .finally(runtime.services.hideLaunchScreen);
    return runtime.watchConnection();
  }, [runtime]);

  if (startup?.error) {
    throw startup.error;
  }
  return (
    startup && (
      <RuntimeContext value={runtime}>
        <RootNavigator />
      </RuntimeContext>
    )
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
