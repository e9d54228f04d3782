import NetInfo from '@react-native-community/netinfo';
import {getLocales} from 'expo-localization';
import {AppState} from 'react-native';

/** What changes around the app. Each `on…` returns how to stop listening. */
export type Environment = {
  /** The phone's, as a code such as "it". */
  language: () => string | null;
  onActiveChange: (listener: (isActive: boolean) => void) => () => void;
  onOnlineChange: (listener: (isOnline: boolean) => void) => () => void;
};

export function createEnvironment(): Environment {
  // Left on, it polls a Google address every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    language: () => getLocales()[0].languageCode,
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
