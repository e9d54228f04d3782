import {useCallback, useEffect} from 'react';
import {defineMessages} from 'react-intl';

import type {PickedPhoto} from '../services/photos/photos';
import {useRuntime, useServices} from './useRuntime';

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
  const {
    services: {photos},
    stores: {profile},
    current,
    toast,
  } = useRuntime();

  return useCallback(
    async change => {
      try {
        try {
          const outcome = await change;
          if (typeof outcome === 'object')
            profile.actions.setPhoto(outcome.photoUri);
          return outcome === 'denied';
        } finally {
          // The latest profile: the data may have been deleted meanwhile.
          const latest = current.getState().userData.stores.profile;
          if (!latest.isUnreadable())
            photos.keepOnly(latest.getState().photoUri);
        }
      } catch {
        toast.show(m.failed);
        return false;
      }
    },
    [current, photos, profile, toast],
  );
}

/** Takes up the photo that was being taken when Android destroyed the app's screen. */
export function usePhotoRecovery(): void {
  const {photos} = useServices();
  const applyPhoto = useApplyPhoto();
  useEffect(() => {
    void applyPhoto(photos.recover());
  }, [applyPhoto, photos]);
}
