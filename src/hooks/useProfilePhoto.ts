import {useCallback} from 'react';
import {defineMessages} from 'react-intl';

import {useServices} from '../contexts/services';
import type {PickedPhoto} from '../services/photos/photos';
import {useFeedback} from './useFeedback';
import {useGuide, useSession} from './useGuide';

const m = defineMessages({
  failed: {
    id: 'profilePhoto.failed',
    defaultMessage: 'Could not use that photo. Try another.',
  },
});

type PhotoChange = PickedPhoto | {photoUri: null};

/**
 * Waits for a change of photo and stores it. Whatever happens, the only file
 * left is the one that the profile names. Resolves to whether the camera was denied.
 */
export function useApplyPhoto(): (
  change: PhotoChange | Promise<PhotoChange>,
) => Promise<boolean> {
  const {photos} = useServices();
  const {state} = useGuide();
  const {profile} = useSession().stores;
  const {say, checkSaved} = useFeedback();

  return useCallback(
    async change => {
      try {
        try {
          const outcome = await change;
          if (typeof outcome === 'object') checkSaved(profile.save(outcome));
          return outcome === 'denied';
        } finally {
          // The latest session's profile: the data may have been deleted meanwhile.
          const latest = state.getState().session.stores.profile;
          if (!latest.isDamaged()) photos.keepOnly(latest.getState().photoUri);
        }
      } catch {
        say(m.failed);
        return false;
      }
    },
    [checkSaved, photos, profile, say, state],
  );
}
