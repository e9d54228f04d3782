import {QueryClientProvider} from '@tanstack/react-query';
import {useLocales} from 'expo-localization';
import {useEffect, type ReactElement} from 'react';
import {RawIntlProvider} from 'react-intl';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {AfterFirstPaint} from '../components/AfterFirstPaint';
import {CrashBoundary} from '../components/CrashBoundary';
import {Toast} from '../components/Toast';
import {ServicesContext, useServices} from '../contexts/services';
import {useFeedUpdates} from '../hooks/queries/feed';
import type {Guide} from '../runtime/createRuntime';
import {GuideContext, SessionContext} from '../hooks/useGuide';
import {useApplyPhoto} from '../hooks/useProfilePhoto';
import {Crash} from '../screens/Crash';
import {RootStack} from './RootStack';

function BackgroundWork(): null {
  const {photos} = useServices();
  const applyPhoto = useApplyPhoto();
  useFeedUpdates();
  useEffect(() => {
    void applyPhoto(photos.recover());
  }, [applyPhoto, photos]);
  return null;
}

/** The whole app on the services that `guide` was made with. */
export function Root({guide}: {guide: Guide}): ReactElement {
  const session = useStore(guide.state, state => state.session);
  const erasures = useStore(guide.state, state => state.erasures);
  const intl = useStore(guide.state, state => state.intl);
  const locales = useLocales();

  useEffect(() => guide.start(), [guide]);
  useEffect(() => guide.followLanguage(), [guide, locales]);

  return (
    <ServicesContext value={guide.services}>
      <GuideContext value={guide}>
        <RawIntlProvider value={intl}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle="dark-content" />
            <SessionContext key={erasures} value={session}>
              <QueryClientProvider client={session.queryClient}>
                <CrashBoundary
                  fallback={restart => <Crash onRestart={restart} />}>
                  <RootStack />
                  <AfterFirstPaint>
                    <BackgroundWork />
                  </AfterFirstPaint>
                </CrashBoundary>
              </QueryClientProvider>
            </SessionContext>
            <Toast />
          </SafeAreaProvider>
        </RawIntlProvider>
      </GuideContext>
    </ServicesContext>
  );
}
