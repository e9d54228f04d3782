import {useMemo} from 'react';
import type {MessageDescriptor} from 'react-intl';

import {useGuide} from './useGuide';
import {common} from '../i18n/common';

export type Feedback = {
  say: (message: MessageDescriptor) => void;
  /** Passes on the result of a save, and tells the resident if it failed. */
  checkSaved: (isSaved: boolean) => boolean;
  /** Waits for an action, and tells the resident if it failed. */
  watch: (action: Promise<unknown> | undefined) => Promise<void>;
};

export function useFeedback(): Feedback {
  const {state} = useGuide();
  return useMemo(() => {
    function say(message: MessageDescriptor): void {
      const text = state.getState().intl.formatMessage(message);
      state.setState({toast: {text}});
    }
    return {
      say,
      checkSaved(isSaved) {
        if (!isSaved) say(common.notSaved);
        return isSaved;
      },
      async watch(action) {
        await action?.catch(() => say(common.failed));
      },
    };
  }, [state]);
}
