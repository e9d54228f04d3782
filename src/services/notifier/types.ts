import type {
  NotificationKind,
  NotificationStatus,
} from '../../lib/notificationAccess';
import type {NotificationName} from '../../lib/notificationIds';
import type {Weekday} from '../../types/waste';

export type Statuses = Record<NotificationKind, NotificationStatus>;

export type Notifier = {
  /** Android's two channels. Call it before the first prompt, and when the language changes. */
  nameChannels: (names: Record<NotificationKind, string>) => Promise<void>;
  /** Never prompts. `schedule` and `present` go by its latest answer. */
  status: () => Promise<Statuses>;
  requestPermission: () => Promise<void>;
  /** The reminders that the phone lists, armed or not. */
  scheduledIds: () => Promise<string[]>;
  /**
   * A reminder that fires each `weekday`, or once at `date`, in place of any
   * with its id. Without permission it returns nothing.
   */
  schedule: (
    weekday: Weekday,
    time: string,
    body: string,
    options?: {id?: string; title?: string; date?: Date},
  ) => Promise<string | undefined>;
  cancel: (ids: string[]) => Promise<void>;
  /** Also clears what has already been shown. */
  cancelAll: () => Promise<void>;
  /** Shows a notification now, in place of any with the same name. False if the phone would hide it. */
  present: (
    title: string,
    body: string,
    name?: NotificationName,
  ) => Promise<boolean>;
  /** Reports each tap, including the one that launched the app. Returns how to stop. */
  onTap: (listener: (tapped: NotificationName) => void) => () => void;
};
