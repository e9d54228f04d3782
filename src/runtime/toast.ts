import type {MessageDescriptor} from 'react-intl';
import {createStore, type StoreApi} from 'zustand';

import {common} from '../i18n/common';

/** `shown` is a new object each time, so that a repeated message is shown again. */
export type ToastStore = StoreApi<{shown?: {message: MessageDescriptor}}> & {
  show: (message: MessageDescriptor) => void;
  hide: () => void;
  /** Waits for an action, and tells the resident if it failed. */
  showIfFails: (action: Promise<unknown>) => Promise<void>;
};

export function createToast(): ToastStore {
  const store = createStore<{shown?: {message: MessageDescriptor}}>(() => ({}));
  const show: ToastStore['show'] = message =>
    store.setState({shown: {message}});
  return {
    ...store,
    show,
    hide: () => store.setState({shown: undefined}),
    async showIfFails(action) {
      await action.catch(() => show(common.failed));
    },
  };
}
