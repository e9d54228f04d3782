import * as v from 'valibot';

import {defineStore} from './defineStore';

/** How many are remembered after they leave the feed, in case they come back. */
const MAX_WITHDRAWN = 500;

type Identified = {id: string};

const idsOf = (alerts: Identified[]): Set<string> =>
  new Set(alerts.map(({id}) => id));

/** Kept apart from the feed's cache, so that no new feed can make an alert new again. */
export const openNotifiedAlerts = defineStore({
  key: 'notifiedAlerts',
  schema: v.object({
    alerts: v.array(v.object({id: v.string(), notifiedAt: v.string()})),
  }),
  initial: {alerts: []},
  actions: ({get, note}) => ({
    /** `published` is every alert in the feed: none of those is forgotten. */
    mark(alerts: Identified[], published: Identified[]) {
      const kept = idsOf(published);
      const known = get().alerts;
      const notifiedAt = new Date().toISOString();
      return note({
        alerts: [
          ...known.filter(({id}) => !kept.has(id)).slice(-MAX_WITHDRAWN),
          ...known.filter(({id}) => kept.has(id)),
          ...alerts.map(({id}) => ({id, notifiedAt})),
        ],
      });
    },
    unmark(alerts: Identified[]) {
      const ids = idsOf(alerts);
      return note({alerts: get().alerts.filter(({id}) => !ids.has(id))});
    },
  }),
});
