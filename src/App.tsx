import {useEffect, useState} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider, type Metrics} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {CardRecovery} from './components/CardRecovery';
import {ErrorBoundary} from './components/ErrorBoundary';
import {LaunchView} from './components/LaunchView';
import {ToastHost} from './components/ToastHost';
import {ServicesContext} from './context/ServicesContext';
import {ShopSyncProvider} from './context/ShopSyncContext';
import {restoreStore} from './features/session/restoreStore';
import {useAppSelector} from './hooks/useStore';
import {RootNavigator} from './navigation/RootNavigator';
import type {AppServices} from './platform/AppServices';
import {api} from './services/api';
import {createStore} from './store';
import {ThemeScope} from './theme/ThemeScope';

function ThemedApp({isRestored}: {isRestored: boolean}) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppSelector(state => state.preferences.appearance);
  const isTrading = useAppSelector(({session}) => Boolean(session.token && session.shop));
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>
        {isRestored ? (
          <ShopSyncProvider fallback={<LaunchView />}>
            <RootNavigator />
            {isTrading && <CardRecovery />}
          </ShopSyncProvider>
        ) : (
          <LaunchView />
        )}
      </ErrorBoundary>
      <ToastHost />
    </ThemeScope>
  );
}

interface AppProps {
  services: AppServices;
  initialMetrics?: Metrics;
}

export function App({services, initialMetrics}: AppProps) {
  const [store] = useState(() => createStore(services));
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreStore(store, services).then(() => setIsRestored(true));
    // Cancels the cache's expiry timers.
    return () => void store.dispatch(api.util.resetApiState());
  }, [store, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemedApp isRestored={isRestored} />
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
