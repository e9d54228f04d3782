import type {
  NotificationKind,
  NotificationStatus,
} from '../../lib/notificationAccess';
import type {Weekday} from '../../types/waste';

export type NotificationName = {kind: NotificationKind; key: string};

export type Notifier = {
  /** Android's two channels. Call it before the first prompt, and when the language changes. */
  nameChannels: (names: Record<NotificationKind, string>) => Promise<void>;
  /** Never prompts. */
  status: (kind: NotificationKind) => Promise<NotificationStatus>;
  requestPermission: () => Promise<void>;
  /**
   * A weekly reminder that fires on `weekday`, in place of any that did.
   * Without permission it returns nothing.
   */
  schedule: (
    weekday: Weekday,
    time: string,
    body: string,
    options?: {title: string},
  ) => Promise<string | undefined>;
  cancel: (ids: string[]) => Promise<void>;
  /** Also clears what has already been shown. */
  cancelAll: () => Promise<void>;
  /** Shows a notification now, in place of any with the same `key`. False if the phone would hide it. */
  present: (
    title: string,
    body: string,
    options?: NotificationName,
  ) => Promise<boolean>;
  /** Reports each tap, including the one that launched the app. Returns how to stop. */
  onTap: (listener: (tapped: NotificationName) => void) => () => void;
};
