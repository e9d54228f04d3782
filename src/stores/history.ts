import * as v from 'valibot';

import {
  PERMISSION_HISTORIES,
  type PermissionHistory,
} from '../lib/notificationAccess';
import {defineStore} from './defineStore';

/** What the resident has already been asked or told. */
export const openHistory = defineStore({
  key: 'prompts',
  schema: v.object({
    notificationPermission: v.picklist(PERMISSION_HISTORIES),
    isHelpOffered: v.boolean(),
    /** The evening, and its collection, that the app last announced by itself. */
    lastEveningShown: v.nullable(v.string()),
  }),
  initial: {
    notificationPermission: 'neverAsked',
    isHelpOffered: false,
    lastEveningShown: null,
  },
  actions: ({note}) => ({
    setPermission: (notificationPermission: PermissionHistory) =>
      note({notificationPermission}),
    markHelpOffered: () => note({isHelpOffered: true}),
    markEveningShown: (lastEveningShown: string) => note({lastEveningShown}),
  }),
});
