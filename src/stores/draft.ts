import * as v from 'valibot';

import {samePlan} from '../lib/waste/entries';
import {planSchema, type PlanChange, type WastePlan} from '../types/waste';
import {defineStore} from './defineStore';

/** Unsaved edits, stored so that not even closing the app drops them. */
export const openDraft = defineStore({
  key: 'draft',
  schema: v.object({plan: v.nullable(planSchema)}),
  migrations: [
    ({plan}: {plan?: object | null}) => ({
      plan: plan && {...plan, leaflet: 'unknown'},
    }),
  ],
  initial: {plan: null},
  actions: ({get, replace, note}) => ({
    /** Edits that lead back to the `saved` plan leave no draft. */
    edit(saved: WastePlan, change: PlanChange) {
      const current = get().plan ?? v.parse(planSchema, saved);
      const plan = {...current, ...change(current)};
      const draft = {plan: samePlan(plan, saved) ? null : plan};
      if (!replace(draft)) note(draft);
    },
    discard: () => note({plan: null}),
  }),
});
