import {Access} from './access';
import {Alarms, IS_ANDROID, type Request} from './alarms';
import {handlerEvents, tapEvents} from './events';
import {Process, settle} from './process';

declare const setTimeZone: (zone: string) => void;

export type Delivery = {at: string; title?: string; body?: string};

function wallClock(): string {
  const offset = new Date().getTimezoneOffset() * 60_000;
  return new Date(Date.now() - offset).toISOString().slice(0, 16);
}

/** An Android or iOS phone, after the Jest project. Its clock is Jest's fake one. */
export class Phone {
  readonly alarms = new Alarms();
  readonly access = new Access();
  readonly disk = new Map<string, string>();
  readonly tray = new Map<string, Request>();
  readonly deliveries: Delivery[] = [];
  process = new Process();
  language: 'en' | 'it' = 'en';
  zone = 'Europe/Rome';
  /** Without permission, older iOS ignores an add and iOS 27 rejects it. */
  isRecentIos = false;
  rejectsAdd: (request: Request) => boolean = () => false;
  lastTap: unknown = null;
  private isStopped = false;
  private readonly awaitingHandler = new Map<
    string,
    {request: Request; since: number}
  >();

  constructor(now: string) {
    setTimeZone(this.zone);
    jest.setSystemTime(new Date(now));
    this.process.kill();
  }

  private get ignoresChanges(): boolean {
    return !IS_ANDROID && !this.access.isGranted;
  }

  add(request: Request): string {
    if (this.rejectsAdd(request) || (this.ignoresChanges && this.isRecentIos)) {
      throw new Error('Failed to schedule the notification');
    }
    if (this.ignoresChanges) return request.identifier;
    if (['weekly', 'date'].includes(request.trigger?.type))
      this.alarms.add(request);
    else this.deliver(request);
    return request.identifier;
  }

  cancel(id: string): void {
    if (!this.ignoresChanges) this.alarms.remove(id);
  }

  private deliver(request: Request): void {
    if (!this.access.shows(request.trigger?.channelId)) return;
    if (!this.process.isInForeground) return this.show(request);
    const id = request.identifier;
    this.awaitingHandler.set(id, {request, since: Date.now()});
    handlerEvents.emit('onHandleNotification', {id, notification: {request}});
  }

  /** In the foreground, a notification is dropped unless the app answers in 3 seconds. */
  hearHandler(id: string, behaviour: {shouldShowBanner: boolean}): void {
    const {request, since} = this.awaitingHandler.get(id) ?? {};
    this.awaitingHandler.delete(id);
    if (Date.now() - since <= 3000 && behaviour.shouldShowBanner)
      this.show(request);
  }

  private show(request: Request): void {
    const {title, body} = request.content;
    this.tray.set(request.identifier, request);
    this.deliveries.push({at: wallClock(), title, body});
  }

  /** One tap arrives both as the last response and as an event. */
  tapNotification(): void {
    const [request] = this.tray.values();
    if (!request) throw new Error('The tray is empty');
    this.tray.delete(request.identifier);
    this.lastTap = {notification: {request}};
    if (this.process.isAlive) {
      tapEvents.emit('onDidReceiveNotificationResponse', this.lastTap);
    }
  }

  /** Lets time pass, and returns what was shown. A time with no offset is local. */
  async runUntil(time: string | number): Promise<Delivery[]> {
    const limit = new Date(time).getTime();
    const before = this.deliveries.length;
    for (let due; (due = this.alarms.firstDueBy(limit));) {
      jest.setSystemTime(Math.max(due.at, Date.now()));
      this.alarms.arm(due.request);
      this.deliver(due.request);
      if (this.process.isInForeground) await settle();
    }
    jest.setSystemTime(limit);
    return this.deliveries.slice(before);
  }

  /** Lets time pass while the system holds every alarm back. */
  dozeUntil(time: string): void {
    jest.setSystemTime(new Date(time));
  }

  /** Android keeps each armed instant once; on iOS a weekly one follows the wall clock. */
  travelTo(zone: string): void {
    this.zone = zone;
    setTimeZone(zone);
    if (!IS_ANDROID) this.alarms.armAll();
  }

  startProcess(): Process {
    tapEvents.forgetListeners();
    this.isStopped = false;
    this.process = new Process();
    return this.process;
  }

  /** On Android the alarms go but stay listed, and the app hears of no boot until it is opened. */
  forceStop(): void {
    this.process.kill();
    if (!IS_ANDROID) return;
    this.isStopped = true;
    this.alarms.armed.clear();
  }

  /** Android 14 as it comes: an alarm may be up to an hour late. Withdrawing access also stops the app. */
  withdrawExactAlarms(delay: () => number): void {
    this.alarms.delay = delay;
    this.forceStop();
  }

  /** The alarms that are already armed stay inexact. */
  allowExactAlarms(): void {
    this.alarms.delay = () => 0;
  }

  /** What fell due while the phone was off is skipped. */
  reboot(backOnAt: string | number = Date.now()): void {
    this.process.kill();
    this.alarms.armed.clear();
    jest.setSystemTime(new Date(backOnAt));
    if (!this.isStopped) this.alarms.armAll();
  }
}
