import type {IntlShape} from 'react-intl';
import {createStore, type StoreApi} from 'zustand';

import {intlFor} from '../i18n/catalogue';
import type {Environment} from '../services/environment';

export type LanguageStore = StoreApi<{code: string | null; intl: IntlShape}> & {
  /** Takes up the phone's language, if it has changed. */
  refresh: () => void;
};

export function createLanguage({language}: Environment): LanguageStore {
  const store = createStore(() => {
    const code = language();
    return {code, intl: intlFor(code)};
  });
  return {
    ...store,
    refresh() {
      const code = language();
      if (code === store.getState().code) return;
      store.setState({code, intl: intlFor(code)});
    },
  };
}
