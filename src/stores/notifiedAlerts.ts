import * as v from 'valibot';

import {defineStore} from './defineStore';

/** Kept apart from the feed's cache, so that no new feed can make an alert new again. */
export const openNotifiedAlerts = defineStore({
  key: 'notifiedAlerts',
  schema: v.object({
    alerts: v.array(v.object({id: v.string(), notifiedAt: v.string()})),
  }),
  initial: {alerts: []},
  actions: ({get, note}) => ({
    mark: (id: string) =>
      note({
        alerts: [...get().alerts, {id, notifiedAt: new Date().toISOString()}],
      }),
    unmark: (id: string) =>
      note({alerts: get().alerts.filter(alert => alert.id !== id)}),
  }),
});
