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
  initial: {entries: [], enabled: true, time: '20:00', notificationIds: []},
  actions: ({replace, note}) => ({
    savePlan: (plan: WastePlan) => replace(plan),
    setNotificationIds: (notificationIds: string[]) => note({notificationIds}),
  }),
});
