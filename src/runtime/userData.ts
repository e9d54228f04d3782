import {QueryClient} from '@tanstack/react-query';
import type {Mutex} from 'async-mutex';

import {common} from '../i18n/common';
import type {CivicAlert} from '../lib/feed/records';
import {notifyAlerts} from '../notifications/alerts';
import {withDeadlines} from '../notifications/deadlines';
import type {Dependencies} from '../notifications/dependencies';
import {createPermission, type Permission} from '../notifications/permission';
import {createReminders, type Reminders} from '../notifications/reminders';
import type {Services} from '../services';
import type {StorageFiles} from '../services/storage';
import {openStores, type Stores} from '../stores';
import type {LanguageStore} from './language';
import type {ToastStore} from './toast';

/** All that belongs to the resident, from first launch until they delete their data. */
export type UserData = {
  files: StorageFiles;
  stores: Stores;
  queryClient: QueryClient;
  permission: Permission;
  reminders: Reminders;
  notifyAlerts: (alerts: CivicAlert[]) => Promise<void>;
};

export function openUserData(
  {storage, notifier}: Services,
  queue: Mutex,
  language: LanguageStore,
  toast: ToastStore,
  onLateAnswer: (wasDeleted: boolean) => void,
): UserData {
  const files = storage.open();
  const stores = openStores(files.records, failure =>
    toast.show(common[failure]),
  );
  const dependencies: Dependencies = {
    notifier: withDeadlines(notifier, files.isDeleted, () =>
      onLateAnswer(files.isDeleted()),
    ),
    stores,
    intl: () => language.getState().intl,
    enqueue: task => queue.runExclusive(task),
  };
  const permission = createPermission(dependencies);
  return {
    files,
    stores,
    permission,
    reminders: createReminders(dependencies, permission),
    notifyAlerts: alerts => notifyAlerts(dependencies, alerts),
    queryClient: new QueryClient({
      defaultOptions: {
        queries: {
          // Offline, the default would pause for ever and Retry would never show.
          networkMode: 'always',
          refetchOnReconnect: true,
          retry: false,
          gcTime: Infinity,
          structuralSharing: false,
        },
      },
    }),
  };
}
