import * as v from 'valibot';

import {defineStore} from './defineStore';

export const openProfile = defineStore({
  key: 'profile',
  schema: v.object({displayName: v.string(), photoUri: v.nullable(v.string())}),
  initial: {displayName: '', photoUri: null},
  actions: ({save}) => ({
    setName: (displayName: string) => save({displayName}),
    setPhoto: (photoUri: string | null) => save({photoUri}),
  }),
});
