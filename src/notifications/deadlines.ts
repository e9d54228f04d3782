import type {Notifier} from '../services/notifier/types';

/** Far longer than a call takes, and short enough to show Retry while the resident is looking. */
const DEADLINE = 4000;

export class NoAnswerError extends Error {
  constructor(readonly answer: Promise<unknown>) {
    super('The phone did not answer');
  }
}

/**
 * The notifier as one resident's data may use it. Each call rejects at its
 * deadline, and all are refused once that data is deleted. The phone may still
 * carry out a call that was given up on, so `onLateAnswer` must repair it.
 */
export function withDeadlines(
  notifier: Notifier,
  isDeleted: () => boolean,
  onLateAnswer: () => void,
): Notifier {
  function limited<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      new Promise((resolve, reject) => {
        if (isDeleted()) throw new Error('The data has been deleted');
        const answer = call(...args);
        let isLate = false;
        const timer = setTimeout(() => {
          isLate = true;
          reject(new NoAnswerError(answer));
        }, DEADLINE);
        void answer.then(resolve, reject).finally(() => {
          clearTimeout(timer);
          if (isLate || isDeleted()) onLateAnswer();
        });
      });
  }

  return {
    nameChannels: limited(notifier.nameChannels),
    status: limited(notifier.status),
    requestPermission: limited(notifier.requestPermission),
    scheduledIds: limited(notifier.scheduledIds),
    schedule: limited(notifier.schedule),
    cancel: limited(notifier.cancel),
    cancelAll: limited(notifier.cancelAll),
    present: limited(notifier.present),
    onTap: notifier.onTap,
  };
}
