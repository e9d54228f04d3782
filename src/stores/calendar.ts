import * as v from 'valibot';

import {planSchema, type WastePlan} from '../types/waste';
import {defineStore} from './defineStore';

/** The week and the reminder settings are one value, so they cannot disagree after a crash. */
export const openCalendar = defineStore({
  key: 'calendar',
  schema: v.object({
    ...planSchema.entries,
    notificationIds: v.array(v.string()),
  }),
  migrations: [calendar => ({...calendar, leaflet: 'unknown'})],
  initial: {
    entries: [],
    leaflet: 'unknown',
    enabled: true,
    time: '20:00',
    notificationIds: [],
  },
  actions: ({get, replace, note}) => ({
    savePlan: (plan: Partial<WastePlan>) => replace(plan),
    setNotificationIds(ids: Set<string>) {
      const notificationIds = [...ids].sort();
      if (notificationIds.join() !== get().notificationIds.join())
        note({notificationIds});
    },
  }),
});
