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
  /** The name of each native call so far. */
  readonly calls: string[] = [];
  private hang?: {matches: (name: string) => boolean; hasEffect?: boolean};
  private readonly unanswered: (() => void)[] = [];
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

  /** Lets `count` more native calls through, and leaves the next unanswered. */
  hangAfter(count: number, hasEffect = false): void {
    this.hang = {matches: () => count-- === 0, hasEffect};
  }

  hangOn(name: string, times = 1): void {
    this.hang = {matches: called => called === name && times-- > 0};
  }

  get isHanging(): boolean {
    return this.unanswered.length > 0;
  }

  forgetUnanswered(): void {
    this.unanswered.length = 0;
  }

  /** The phone gets round to the calls that it had left. */
  async answerLate(): Promise<void> {
    this.hang = undefined;
    for (const answer of this.unanswered.splice(0)) if (this.isAlive) answer();
    await settle();
  }

  /** A dead process never hears back. */
  async call<Result>(name: string, effect: () => Result): Promise<Result> {
    if (!this.step()) return new Promise<never>(() => {});
    this.calls.push(name);
    if (!this.hang?.matches(name)) return effect();
    const done = this.hang.hasEffect && {result: effect()};
    await new Promise<void>(resolve => this.unanswered.push(resolve));
    return done ? done.result : effect();
  }
}
