import {defineMessages, type IntlShape} from 'react-intl';

import {activeAlerts} from '../lib/feed/content';
import type {CivicAlert} from '../lib/feed/records';
import type {Dependencies} from './dependencies';

const m = defineMessages({
  readThem: {
    id: 'alertNotice.readThem',
    defaultMessage: 'Open the app to read them.',
  },
});

const phrases = defineMessages<{more: {count: number}}>({
  more: {id: 'alertNotice.more', defaultMessage: '{count} more alerts'},
});

const MAX_NOTIFICATIONS = 5;

/** One notification. `id` is the alert that a tap shows. */
type Notice = Pick<CivicAlert, 'id' | 'title' | 'text'> & {
  covers: CivicAlert[];
};

/** One for each alert. If that is too many, the last stands for all the rest. */
function noticesFor(intl: IntlShape, alerts: CivicAlert[]): Notice[] {
  return alerts.slice(0, MAX_NOTIFICATIONS).map((alert, index) => {
    const covers =
      index === MAX_NOTIFICATIONS - 1 ? alerts.slice(index) : [alert];
    if (covers.length === 1) return {...alert, covers};
    return {
      id: alert.id,
      title: intl.formatMessage(phrases.more, {count: covers.length}),
      text: intl.formatMessage(m.readThem),
      covers,
    };
  });
}

function waitingAlerts(
  {settings, notifiedAlerts}: Dependencies['stores'],
  alerts: CivicAlert[],
): CivicAlert[] {
  const {alertsEnabled, homeMunicipalityId, disclaimerAcceptedAt} =
    settings.getState();
  if (!alertsEnabled || !disclaimerAcceptedAt) return [];
  const done = new Set(notifiedAlerts.getState().alerts.map(({id}) => id));
  return activeAlerts(alerts, homeMunicipalityId, new Date()).filter(
    ({id}) => !done.has(id),
  );
}

/**
 * Notifies each active alert that has not been notified yet. One that the
 * phone would not show stays unmarked, and is tried again at the next refresh.
 * The mark is stored first: without it, every launch would notify again.
 */
export async function notifyAlerts(
  {notifier, stores, intl, enqueue}: Dependencies,
  alerts: CivicAlert[],
): Promise<void> {
  const {mark, unmark} = stores.notifiedAlerts.actions;
  await enqueue(async () => {
    const waiting = waitingAlerts(stores, alerts);
    if (waiting.length === 0) return;
    const status = await notifier.status().catch(() => undefined);
    if (status?.alert !== 'allowed') return;
    for (const {id, title, text, covers} of noticesFor(intl(), waiting)) {
      const isShown =
        mark(covers, alerts) &&
        (await notifier
          .present(title, text, {kind: 'alert', key: id})
          .catch(() => false));
      if (!isShown) {
        unmark(covers);
        return;
      }
    }
  });
}
