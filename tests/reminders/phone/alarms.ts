import {Platform} from 'react-native';

export const IS_ANDROID = Platform.OS === 'android';
const IOS_LIMIT = 64;

/** As the native module receives it: `weekday` counts Sunday as 1. */
export type Trigger = {
  type: string;
  channelId?: string;
  weekday?: number;
  hour?: number;
  minute?: number;
  timestamp?: number;
};

export type Request = {
  identifier: string;
  content: {title?: string; body?: string};
  trigger: Trigger | null;
};

/** Missing for a date that has passed. */
function nextOccurrence({trigger}: Request): number | undefined {
  const now = new Date();
  if (trigger.type === 'date') {
    return trigger.timestamp > now.getTime() ? trigger.timestamp : undefined;
  }
  for (let ahead = 0; ahead <= 7; ahead++) {
    const date = new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + ahead,
      trigger.hour,
      trigger.minute,
    );
    if (date > now && date.getDay() + 1 === trigger.weekday)
      return date.getTime();
  }
  throw new Error(`This trigger never fires: ${JSON.stringify(trigger)}`);
}

/** What the library lists, and apart from it the one alarm that is armed for each. */
export class Alarms {
  readonly listed = new Map<string, Request>();
  readonly armed = new Map<string, number>();
  /** How late an alarm that is armed now will be: on Android 14, up to an hour until exact alarms are allowed. */
  delay = () => 0;
  /** The evening of each listed reminder, by the clock as it was when it was added. */
  private readonly evenings = new Map<
    string,
    {weekday: number; date?: string}
  >();
  hasEverDoubled = false;
  mostListed = 0;

  add(request: Request): void {
    const {identifier: id, trigger, content} = request;
    if (!IS_ANDROID && nextOccurrence(request) === undefined) {
      throw new Error('time interval must be greater than 0');
    }
    const size = this.listed.size + Number(!this.listed.has(id));
    this.mostListed = Math.max(this.mostListed, size);
    if (!IS_ANDROID && size > IOS_LIMIT) return;
    this.listed.set(id, request);
    this.evenings.delete(id);
    if (/^(Tomorrow|Domani)/.test(content.body)) this.noteEvening(id, trigger);
    this.arm(request);
  }

  private noteEvening(id: string, {timestamp, weekday}: Trigger): void {
    const at = timestamp && new Date(timestamp);
    const added = at
      ? {weekday: at.getDay() + 1, date: at.toDateString()}
      : {weekday};
    for (const other of this.evenings.values()) {
      if (other.weekday !== added.weekday) continue;
      if (!other.date || !added.date || other.date === added.date)
        this.hasEverDoubled = true;
    }
    this.evenings.set(id, added);
  }

  remove(id: string): void {
    this.listed.delete(id);
    this.armed.delete(id);
    this.evenings.delete(id);
  }

  arm(request: Request): void {
    const at = nextOccurrence(request);
    if (at === undefined) this.remove(request.identifier);
    else this.armed.set(request.identifier, at + this.delay());
  }

  armAll(): void {
    this.listed.forEach(request => this.arm(request));
  }

  firstDueBy(limit: number): {request: Request; at: number} | undefined {
    let first;
    for (const [id, at] of this.armed) {
      if (at <= limit && !(first?.at <= at))
        first = {request: this.listed.get(id), at};
    }
    return first;
  }
}
