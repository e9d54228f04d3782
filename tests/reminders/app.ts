import {installPhone} from './phone/nativeModules';

import {createRuntime, type Runtime} from '../../src/runtime/createRuntime';
import type {UserData} from '../../src/runtime/userData';
import type {Services} from '../../src/services';
import {createNotifier} from '../../src/services/notifier/createNotifier';
import type {Storage} from '../../src/services/storage';
import type {WastePlan} from '../../src/types/waste';
import type {Phone} from './phone/phone';
import {settle} from './phone/process';

function storageOn({disk, process}: Phone): Storage {
  return {
    open() {
      let isDeleted = false;
      const file = (name: string) => ({
        get: (key: string) => disk.get(`${name}/${key}`),
        set(key: string, value: string) {
          if (isDeleted || !process.step()) return false;
          disk.set(`${name}/${key}`, value);
          return true;
        },
      });
      return {
        records: file('records'),
        caches: file('caches'),
        isDeleted: () => isDeleted,
        deleteAll() {
          isDeleted = true;
          if (process.step()) disk.clear();
        },
      };
    },
  };
}

/** The real app without its screens, installed on a simulated phone. */
export class App {
  runtime!: Runtime;
  private setActive: (isActive: boolean) => void = () => {};

  constructor(readonly phone: Phone) {}

  get userData(): UserData {
    return this.runtime.current.getState().userData;
  }

  get plan(): WastePlan {
    const {notificationIds: _, ...plan} =
      this.userData.stores.calendar.getState();
    return plan;
  }

  get accessProblem() {
    return this.userData.permission.problems.getState().reminder;
  }

  get hasFailed(): boolean {
    return this.userData.reminders.status.getState().hasFailed;
  }

  /** Launches the app, or brings it to the foreground if it is running. */
  async open(): Promise<void> {
    if (this.phone.process.isAlive) {
      this.phone.process.isInForeground = true;
      this.setActive(true);
    } else {
      this.launch();
    }
    await settle();
  }

  /** Returns at once, with the launch's work still to come. */
  launch(): void {
    // Clearing Jest's timers also resets its clock.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    this.phone.startProcess();
    const services: Partial<Record<keyof Services, unknown>> = {
      storage: storageOn(this.phone),
      notifier: createNotifier(),
      photos: {clearImageCaches: async () => {}, keepOnly: async () => {}},
      environment: {
        language: () => this.phone.language,
        onOnlineChange: () => () => {},
        onActiveChange: (listener: (isActive: boolean) => void) => {
          this.setActive = listener;
          return () => {};
        },
      },
    };
    this.runtime = createRuntime(services as Services);
    this.runtime.start();
  }

  leave(): void {
    this.phone.process.isInForeground = false;
    if (this.phone.process.isAlive) this.setActive(false);
  }

  /** Waits until the app has done all that it can. */
  async save(plan: WastePlan): Promise<void> {
    this.userData.reminders.save(plan);
    await settle();
  }

  /** Saves `second` once the save of `first` has taken `steps` steps, or has ended. */
  async saveOverlapping(first: WastePlan, second: WastePlan, steps: number) {
    let interrupt = () => {};
    const interrupted = new Promise<void>(resolve => (interrupt = resolve));
    this.phone.process.after(steps, interrupt);
    await Promise.race([this.save(first), interrupted]);
    await this.save(second);
  }

  /** Lets the app's own timers run. */
  async wait(seconds: number): Promise<void> {
    for (let second = 0; second < seconds; second++) {
      await settle();
      jest.advanceTimersByTime(1000);
    }
    await settle();
  }

  async erase(): Promise<void> {
    this.runtime.deleteAllData().catch(() => {});
    await settle();
  }
}

/** A fresh install, opened in Rome; by default at noon on Wednesday 6 January 2027. */
export async function install(now = '2027-01-06T12:00') {
  const phone = installPhone(now);
  const app = new App(phone);
  await app.open();
  return {phone, app};
}
