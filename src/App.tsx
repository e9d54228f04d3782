import {QueryClientProvider} from '@tanstack/react-query';
import {useLocales} from 'expo-localization';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {RawIntlProvider} from 'react-intl';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {AfterFirstPaint} from './components/AfterFirstPaint';
import {CrashBoundary} from './components/CrashBoundary';
import {TapShield} from './components/TapShield';
import {Toast} from './components/Toast';
import {RuntimeContext} from './contexts/RuntimeContext';
import {useFeedUpdates} from './hooks/queries/feed';
import {usePhotoRecovery} from './hooks/useProfilePhoto';
import {CardFirst} from './navigation/CardFirst';
import {RootStack} from './navigation/RootStack';
import {createRuntime} from './runtime/createRuntime';
import {Crash} from './screens/Crash';
import {createServices, type Services} from './services';

function BackgroundWork(): null {
  useFeedUpdates();
  usePhotoRecovery();
  return null;
}

function realServices(): Services {
  return createServices({
    feedUrl: process.env.EXPO_PUBLIC_FEED_URL,
    overpassUrl: process.env.EXPO_PUBLIC_OVERPASS_URL,
    appUrl: process.env.EXPO_PUBLIC_APP_URL,
  });
}

/** Made once a process: Android can mount the app again without restarting it. */
let realRuntime: ReturnType<typeof createRuntime> | undefined;

/** A test hands in its own `services`. */
export function App({services}: {services?: Services}): ReactElement {
  const [runtime] = useState(() =>
    services
      ? createRuntime(services)
      : (realRuntime ??= createRuntime(realServices())),
  );
  const {userData, deletions} = useStore(runtime.current);
  const {intl} = useStore(runtime.language);
  const context = useMemo(
    () => ({...runtime, ...userData}),
    [runtime, userData],
  );
  const locales = useLocales();

  useEffect(() => runtime.start(), [runtime]);
  useEffect(() => runtime.language.refresh(), [runtime, locales]);

  return (
    <RawIntlProvider value={intl}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <RuntimeContext key={deletions} value={context}>
          <QueryClientProvider client={userData.queryClient}>
            <CrashBoundary fallback={restart => <Crash onRestart={restart} />}>
              <CardFirst>
                <RootStack />
              </CardFirst>
              <AfterFirstPaint>
                <BackgroundWork />
              </AfterFirstPaint>
            </CrashBoundary>
          </QueryClientProvider>
          <Toast />
          <TapShield />
        </RuntimeContext>
      </SafeAreaProvider>
    </RawIntlProvider>
  );
}
