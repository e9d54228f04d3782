import {IS_ANDROID} from './alarms';

const IMPORTANCE_NONE = 2;
const ANDROID_PROMPTS = 2;

export type Channel = {
  name: string;
  importance: number;
  enableVibrate?: boolean;
};

/** The notification permission and the channels, as on Android 13+ and iOS. */
export class Access {
  /** What the resident answers if a prompt appears. */
  answer: 'allow' | 'deny' = 'allow';
  promptsShown = 0;
  readonly channels = new Map<string, Channel>();
  private readonly blockedChannels = new Set<string>();
  private state: 'fresh' | 'granted' | 'denied' | 'switchedOff' = 'fresh';
  private refusals = 0;
  /** The library's own note on Android, which changes only with a prompt's result. */
  private isNotedBlocked = false;

  get isGranted(): boolean {
    return this.state === 'granted';
  }

  read() {
    const isUndetermined = this.state === 'fresh' && !IS_ANDROID;
    const refusal = isUndetermined ? 'undetermined' : 'denied';
    return {
      status: this.isGranted ? 'granted' : refusal,
      granted: this.isGranted || this.state === 'switchedOff',
      canAskAgain: IS_ANDROID
        ? this.isGranted || !this.isNotedBlocked
        : this.state !== 'denied',
      expires: 'never',
    };
  }

  request() {
    const canPrompt = IS_ANDROID
      ? this.refusals < ANDROID_PROMPTS && this.channels.size > 0
      : this.state === 'fresh';
    if (!this.read().granted && canPrompt) {
      this.promptsShown++;
      if (this.answer === 'allow') this.allow();
      else this.revoke();
    }
    this.isNotedBlocked = this.refusals >= ANDROID_PROMPTS;
    return this.read();
  }

  allow(): void {
    this.state = 'granted';
    this.refusals = 0;
  }

  revoke(): void {
    this.state = 'denied';
    this.refusals++;
  }

  /** Android then reports `granted: true` with the status `denied`. */
  switchOff(): void {
    if (IS_ANDROID) this.state = 'switchedOff';
    else this.revoke();
  }

  setChannelBlocked(id: string, isBlocked: boolean): void {
    if (isBlocked) this.blockedChannels.add(id);
    else this.blockedChannels.delete(id);
  }

  /** A channel can be renamed, but keeps all else that it was made with. */
  setChannel(id: string, channel: Channel): Channel | null {
    this.channels.set(id, {
      ...channel,
      ...this.channels.get(id),
      name: channel.name,
    });
    return this.channel(id);
  }

  channel(id: string): Channel | null {
    const channel = this.channels.get(id) ?? null;
    return channel && this.blockedChannels.has(id)
      ? {...channel, importance: IMPORTANCE_NONE}
      : channel;
  }

  shows(channelId = 'fallback'): boolean {
    return (
      this.isGranted && this.channel(channelId)?.importance !== IMPORTANCE_NONE
    );
  }
}
