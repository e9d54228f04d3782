import {MINUTE} from '../lib/time';
import {HttpError} from './fetchText';

const PAUSE = 15 * MINUTE;

export type BackOff = {
  /** Makes the request, or during a pause repeats the refusal that began it. */
  attempt: <Result>(request: () => Promise<Result>) => Promise<Result>;
  /** Call it when the resident asks for another try. */
  end: () => void;
};

/** Leaves a shared service alone for a while after it answers 429 or 5xx. */
export function createBackOff(): BackOff {
  let refusal: {error: HttpError; at: number} | undefined;
  return {
    async attempt(request) {
      // The clock may have been put back since.
      if (refusal && Math.abs(Date.now() - refusal.at) < PAUSE) {
        throw refusal.error;
      }
      try {
        return await request();
      } catch (error) {
        if (
          error instanceof HttpError &&
          (error.status === 429 || error.status >= 500)
        ) {
          refusal = {error, at: Date.now()};
        }
        throw error;
      }
    },
    end: () => (refusal = undefined),
  };
}
