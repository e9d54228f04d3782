import {activeAlerts} from '../lib/feed/content';
import type {CivicAlert} from '../lib/feed/records';
import type {Dependencies} from './dependencies';

/**
 * Notifies each active alert that has not been notified yet. One that the
 * phone would not show stays unmarked, and is tried again at the next refresh.
 * The mark is stored first: without it, every launch would notify again.
 */
export async function notifyAlerts(
  {notifier, stores: {settings, notifiedAlerts}, enqueue}: Dependencies,
  alerts: CivicAlert[],
): Promise<void> {
  await enqueue(async () => {
    const {alertsEnabled, homeMunicipalityId, disclaimerAcceptedAt} =
      settings.getState();
    if (!alertsEnabled || !disclaimerAcceptedAt) return;
    const done = new Set(notifiedAlerts.getState().alerts.map(({id}) => id));
    const active = activeAlerts(alerts, homeMunicipalityId, new Date());
    for (const {id, title, text} of active) {
      if (done.has(id)) continue;
      const isShown =
        notifiedAlerts.actions.mark(id) &&
        (await notifier
          .present(title, text, {kind: 'alert', key: id})
          .catch(() => false));
      if (!isShown) notifiedAlerts.actions.unmark(id);
    }
  });
}
