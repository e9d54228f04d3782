import {Platform} from 'react-native';

export const IS_ANDROID = Platform.OS === 'android';

/** As the native module receives it: `weekday` counts Sunday as 1. */
export type Trigger = {
  type: string;
  channelId?: string;
  weekday?: number;
  hour?: number;
  minute?: number;
};

export type Request = {
  identifier: string;
  content: {title?: string; body?: string};
  trigger: Trigger | null;
};

function nextOccurrence({trigger}: Request): number {
  const now = new Date();
  for (let ahead = 0; ahead <= 7; ahead++) {
    const date = new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + ahead,
      trigger?.hour,
      trigger?.minute,
    );
    if (date > now && date.getDay() + 1 === trigger?.weekday) {
      return date.getTime();
    }
  }
  throw new Error(`This trigger never fires: ${JSON.stringify(trigger)}`);
}

/** What the library lists, and apart from it the one alarm that is armed for each. */
export class Alarms {
  readonly listed = new Map<string, Request>();
  readonly armed = new Map<string, number>();
  /** The most requests that have ever shared a weekday. */
  mostOnOneWeekday = 0;

  add(request: Request): void {
    this.listed.set(request.identifier, request);
    this.arm(request);
    const sharing = [...this.listed.values()].filter(
      ({trigger}) => trigger?.weekday === request.trigger?.weekday,
    );
    this.mostOnOneWeekday = Math.max(this.mostOnOneWeekday, sharing.length);
  }

  remove(id: string): void {
    this.listed.delete(id);
    this.armed.delete(id);
  }

  arm(request: Request): void {
    this.armed.set(request.identifier, nextOccurrence(request));
  }

  armAll(): void {
    this.listed.forEach(request => this.arm(request));
  }

  firstDueBy(limit: number): {request: Request; at: number} | undefined {
    const [first] = [...this.armed].sort(([, a], [, b]) => a - b);
    return first && first[1] <= limit
      ? {request: this.listed.get(first[0])!, at: first[1]}
      : undefined;
  }
}
