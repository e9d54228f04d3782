import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {dueTonight, type Collection} from '../lib/waste/collections';
import {entriesKey} from '../lib/waste/entries';
import {useReminders} from './useReminders';
import {useNow} from './useRuntime';
import {useCalendar, useHistory, useHistoryActions} from './useStores';

function eveningKey(date: Date, collection: Collection): string {
  return `${date.toDateString()}\n${entriesKey(collection.entries)}`;
}

/**
 * Opening or saving after the reminder time moves tonight's alarm to next
 * week, even if it was running late. So the app says once, by itself, what
 * goes out. `view` is what the resident is looking at; Home's card counts.
 */
export function useTonight(view: 'home' | 'otherTab' | 'noTab'): {
  collection?: Collection;
  dismiss: () => void;
} {
  const {syncedAt} = useStore(useReminders().status);
  const {lastEveningShown} = useHistory();
  const {markEveningShown} = useHistoryActions();
  const now = useNow();
  const due = dueTonight(useCalendar(), syncedAt);
  const key = due && eveningKey(syncedAt, due);
  const isNew = key !== undefined && lastEveningShown !== key;
  const [showing, setShowing] = useState<string>();

  if (isNew && view === 'otherTab' && showing !== key) setShowing(key);
  if (view === 'home' && showing) setShowing(undefined);

  useEffect(() => {
    if (isNew && view !== 'noTab') markEveningShown(key);
  }, [isNew, key, markEveningShown, view]);

  return {
    collection: due && showing === eveningKey(now, due) ? due : undefined,
    dismiss: () => setShowing(undefined),
  };
}
