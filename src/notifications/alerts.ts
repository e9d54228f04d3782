import {activeAlerts} from '../lib/feed/content';
import type {CivicAlert} from '../types/feed';
import type {NotificationTools} from './types';

/**
 * Notifies each active alert that has not been notified yet. One that the
 * phone would not show stays unmarked, and is tried again at the next refresh.
 */
export async function notifyAlerts(
  {notifier, stores: {settings, notifiedAlerts}, inTurn}: NotificationTools,
  alerts: CivicAlert[],
): Promise<void> {
  await inTurn(async () => {
    const {alertsEnabled, homeMunicipalityId, disclaimerAcceptedAt} =
      settings.getState();
    if (!alertsEnabled || !disclaimerAcceptedAt) return;
    const done = new Set(notifiedAlerts.getState().alerts.map(({id}) => id));
    const active = activeAlerts(alerts, homeMunicipalityId, new Date());
    for (const {id, title, text} of active) {
      if (done.has(id)) continue;
      const isShown = await notifier
        .present(title, text, {kind: 'alert', key: id})
        .catch(() => false);
      if (!isShown) continue;
      notifiedAlerts.hold({
        alerts: [
          ...notifiedAlerts.getState().alerts,
          {id, notifiedAt: new Date().toISOString()},
        ],
      });
    }
  });
}
