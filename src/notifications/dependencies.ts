import type {IntlShape} from 'react-intl';

import type {Notifier} from '../services/notifier/types';
import type {Stores} from '../stores';

/** What the reminders, the alerts and the permission work with. */
export type Dependencies = {
  /** Its calls have deadlines, and reject once the resident's data is deleted. */
  notifier: Notifier;
  stores: Stores;
  /** The language as it is now. */
  intl: () => IntlShape;
  /** Runs tasks one at a time. */
  enqueue: <Result>(task: () => Promise<Result>) => Promise<Result>;
};
