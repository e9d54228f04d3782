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
  actions: ({save}) => ({
    acceptDisclaimer: (homeMunicipalityId: string | null) =>
      save({
        homeMunicipalityId,
        disclaimerAcceptedAt: new Date().toISOString(),
      }),
    setHomeTown: (homeMunicipalityId: string | null) =>
      save({homeMunicipalityId}),
    setAlertsEnabled: (alertsEnabled: boolean) => save({alertsEnabled}),
  }),
});
