export type Platform = 'android' | 'ios';

/** A notification request, as the native scheduler was given it. */
export type Scheduled = {
  identifier: string;
  content: {title?: string; body?: string};
  trigger: {type?: string; timestamp?: number; [field: string]: unknown} | null;
};

/** What outlasts the app's process. */
export type PhoneState = {
  /** MMKV's files, by id. */
  files: Record<string, Record<string, string | number | boolean>>;
  scheduled: Record<string, Scheduled>;
};

/** A control is given as a regular expression for its accessible name. */
export type Action =
  | {do: 'launch'}
  /** Until this, no request is answered. */
  | {do: 'connect'}
  | {do: 'tap'; control: string; ifPresent?: boolean}
  | {do: 'type'; control: string; text: string}
  | {do: 'leave'; ms: number}
  | {do: 'return'};

/** `shows` and `hides` are regular expressions for the screen's text after the action. */
export type Step = Action & {name?: string; shows?: string; hides?: string};

export type Journey = {
  /** The wall clock at launch, as an ISO time. The phone is in Rome. */
  now: string;
  state: PhoneState;
  /** Bodies, by a part of their address. */
  replies: Record<string, string>;
  steps: Step[];
};

/** What a step cost in JavaScript. Times are milliseconds. */
export type Cost = {
  total: number;
  /** Until the first view tree that matched `shows`. */
  shown: number;
  longest: number;
  views: number;
};

export type Outcome = {
  /** Of the steps with a name, unless they were skipped. */
  costs: Record<string, Cost>;
  state: PhoneState;
  screen: string;
};

/** What the host finds in its `SETUP` global. */
export type Setup = Journey & {platform: Platform; nitroVersion: string};

/** The host's one line of output. `evaluated` holds indexes of the bundle's modules. */
export type Report = {outcome?: Outcome; evaluated: number[]; errors: string[]};
