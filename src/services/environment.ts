import NetInfo from '@react-native-community/netinfo';
import {getLocales} from 'expo-localization';
import {AppState} from 'react-native';

export type Language = 'en' | 'it';

/** What changes around the app. Each `on…` returns how to stop listening. */
export type Environment = {
  language: () => Language;
  onActiveChange: (listener: (isActive: boolean) => void) => () => void;
  onOnlineChange: (listener: (isOnline: boolean) => void) => () => void;
};

export function createEnvironment(): Environment {
  // Left on, it polls a Google address every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    language: () => (getLocales()[0].languageCode === 'it' ? 'it' : 'en'),
    onActiveChange(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    onOnlineChange: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
