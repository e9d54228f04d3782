import * as v from 'valibot';

import {defineStore} from './defineStore';

export const openSettings = defineStore({
  key: 'settings',
  schema: v.object({
    homeMunicipalityId: v.nullable(v.string()),
    alertsEnabled: v.boolean(),
    disclaimerAcceptedAt: v.nullable(v.string()),
  }),
  initial: {
    homeMunicipalityId: null,
    alertsEnabled: true,
    disclaimerAcceptedAt: null,
  },
  actions: ({save, note}) => ({
    /** It lets the resident in even if it cannot be stored: 112 is behind it. */
    acceptDisclaimer(homeMunicipalityId: string | null) {
      const change = {
        homeMunicipalityId,
        disclaimerAcceptedAt: new Date().toISOString(),
      };
      if (!save(change)) note(change);
    },
    setHomeTown: (homeMunicipalityId: string | null) =>
      save({homeMunicipalityId}),
    setAlertsEnabled: (alertsEnabled: boolean) => save({alertsEnabled}),
  }),
});
