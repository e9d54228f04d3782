import type {Point} from '../../types/feed';

export type HelpTopic =
  | 'exactAlarms'
  | 'battery'
  | 'unusedApps'
  | 'focus'
  | 'scheduledSummary'
  | 'openTab';

export type SettingsPage =
  | 'app'
  | 'notifications'
  | 'reminderChannel'
  | 'alertChannel'
  | 'location'
  | 'exactAlarms'
  | 'battery';

/** The phone's other apps. A promise rejects when there is nothing to hand over to. */
export type Device = {
  /** What can hold back a reminder on this platform. */
  helpTopics: HelpTopic[];
  canShowMap: boolean;
  /** Missing in a browser, whose settings a page cannot open. */
  openSettings?: (page: SettingsPage) => Promise<void>;
  /** False if this device cannot call. */
  dial: (phone: string) => Promise<boolean>;
  openLink: (url: string) => Promise<void>;
  openDirections: (to: Point) => Promise<void>;
  copy: (text: string) => Promise<void>;
  /** Where there is no share menu the text is copied. */
  share: (title: string, message: string) => Promise<'shared' | 'copied'>;
};
