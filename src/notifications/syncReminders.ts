import {reminderText} from '../i18n/reminders';
import {shareAnEvening, weeklyId} from '../lib/notificationIds';
import {entriesKey} from '../lib/waste/entries';
import {MAX_REQUESTS, requestsFor} from '../lib/waste/requests';
import {WEEKDAYS} from '../types/waste';
import {NoAnswerError} from './deadlines';
import type {Dependencies} from './dependencies';
import type {Permission} from './permission';

/** After this many calls with no answer, a run stops waiting and leaves the rest to Retry. */
const MAX_UNANSWERED = 3;

export type SyncRun = {
  /** The dated requests that the phone took from this process, by id. The run keeps it true. */
  sent: Map<string, string>;
  /** On a Save, each request is cancelled just before it is scheduled again. */
  isSave: boolean;
  /** Called at each failure, and the run goes on with the other days. */
  onFailure: () => void;
};

/**
 * Makes the phone match the stored calendar. Android still lists alarms that a
 * force-stop has killed, so its list only says what to cancel. A force-stop
 * also ends the process, so `sent` can say what is armed.
 */
export async function syncReminders(
  {notifier, stores: {calendar}, intl}: Dependencies,
  permission: Permission,
  {sent, isSave, onFailure}: SyncRun,
): Promise<void> {
  let unanswered = 0;
  async function attempt<Result>(
    call: () => Promise<Result>,
  ): Promise<Result | undefined> {
    if (unanswered === MAX_UNANSWERED) return undefined;
    return call().catch((error: unknown) => {
      if (error instanceof NoAnswerError) unanswered++;
      onFailure();
      return undefined;
    });
  }

  await attempt(permission.nameChannels);
  await attempt(permission.check);
  // The phone may hold a plan that a later release made.
  if (calendar.isUnreadable()) return;

  const listed =
    (await attempt(notifier.scheduledIds)) ?? WEEKDAYS.map(weeklyId);
  const plan = calendar.getState();
  const wanted = requestsFor(plan, new Date());
  const wantedIds = new Set(wanted.map(({id}) => id));
  const held = new Set([...listed, ...plan.notificationIds]);
  // Dated ids are stored before they are sent, so that dying midway leaves none unknown.
  calendar.actions.setNotificationIds(
    new Set([...held, ...wanted.flatMap(({id, date}) => (date ? id : []))]),
  );

  const cancel = (id: string): Promise<unknown> =>
    attempt(async () => {
      sent.delete(id);
      await notifier.cancel([id]);
      held.delete(id);
    });

  for (const id of [...held]) if (!wantedIds.has(id)) await cancel(id);
  const stuck = [...held].filter(id => !wantedIds.has(id));

  for (const request of wanted) {
    const {id, weekday, time, date, entries} = request;
    if (isSave && held.has(id)) await cancel(id);
    const isFull = held.size >= MAX_REQUESTS && !held.has(id);
    if (isFull || stuck.some(other => shareAnEvening(id, other))) continue;

    const summary = `${intl().locale} ${date?.getTime()} ${entriesKey(entries ?? [])}`;
    if (date && sent.get(id) === summary && listed.includes(id)) continue;
    await attempt(async () => {
      const {title, body} = reminderText(intl(), request);
      const wasHeld = held.has(id);
      // With no answer, the phone may have taken it all the same.
      held.add(id);
      sent.delete(id);
      if (await notifier.schedule(weekday, time, body, {id, title, date})) {
        sent.set(id, summary);
      } else if (!wasHeld) {
        held.delete(id);
      }
    });
  }
  calendar.actions.setNotificationIds(held);
}
