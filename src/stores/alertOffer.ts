import * as v from 'valibot';

import {defineStore} from './defineStore';

/** Whether the resident has turned down Home's offer to notify alerts. */
export const openAlertOffer = defineStore({
  key: 'alertOffer',
  schema: v.object({isDismissed: v.boolean()}),
  initial: {isDismissed: false},
  actions: ({note}) => ({dismiss: () => note({isDismissed: true})}),
});
