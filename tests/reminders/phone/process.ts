import {setImmediate} from 'node:timers';

/** Waits until the app has nothing left to do. */
export function settle(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** One run of the app. Every native call and every write to disk is a step. */
export class Process {
  isAlive = true;
  isInForeground = true;
  steps = 0;
  private interruption?: {at: number; happen: () => void};

  /** Lets `count` more steps through, and does something just before the next. */
  after(count: number, happen: () => void): void {
    this.interruption = {at: this.steps + count, happen};
  }

  crashAfter(count: number): void {
    this.after(count, () => this.kill());
  }

  kill(): void {
    this.isAlive = false;
    this.isInForeground = false;
  }

  /** False if the process did not live to take the step. */
  step(): boolean {
    if (this.interruption?.at === this.steps++) this.interruption.happen();
    return this.isAlive;
  }

  /** A dead process never hears back. */
  async call<Result>(effect: () => Result): Promise<Result> {
    return this.step() ? effect() : new Promise<never>(() => {});
  }
}
