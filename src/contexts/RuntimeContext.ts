import {createContext} from 'react';

import type {Runtime} from '../runtime/createRuntime';
import type {UserData} from '../runtime/userData';

/** A screen keeps the user data that it was mounted with, so its late work cannot reach the next. */
export const RuntimeContext = createContext<(Runtime & UserData) | null>(null);
