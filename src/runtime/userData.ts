import {QueryClient} from '@tanstack/react-query';
import type {Mutex} from 'async-mutex';
import type {IntlShape} from 'react-intl';

import type {Services} from '../services';
import type {Shelves} from '../services/storage';
import type {CivicAlert} from '../types/feed';
import {openStores, type Stores} from '../stores';
import {notifyAlerts} from '../notifications/alerts';
import {createPermission, type Permission} from '../notifications/permission';
import {createReminders, type Reminders} from '../notifications/reminders';
import type {NotificationTools} from '../notifications/types';

/** All that belongs to the resident, from first launch until they delete their data. */
export type Session = {
  shelves: Shelves;
  stores: Stores;
  queryClient: QueryClient;
  permission: Permission;
  reminders: Reminders;
  notifyAlerts: (alerts: CivicAlert[]) => Promise<void>;
};

export function openSession(
  {storage, notifier}: Services,
  queue: Mutex,
  intl: () => IntlShape,
  onRearmed: () => void,
): Session {
  const shelves = storage.open();
  const stores = openStores(shelves.records);
  const tools: NotificationTools = {
    notifier,
    stores,
    intl,
    inTurn: task =>
      queue.runExclusive(() => (shelves.isWiped() ? undefined : task())),
  };
  const permission = createPermission(tools);
  return {
    shelves,
    stores,
    permission,
    reminders: createReminders(tools, permission, onRearmed),
    notifyAlerts: alerts => notifyAlerts(tools, alerts),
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
