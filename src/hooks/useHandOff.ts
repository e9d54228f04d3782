import {defineMessages} from 'react-intl';

import {useServices} from '../contexts/services';
import type {SettingsPage} from '../services/device/types';
import type {Point} from '../types/feed';
import {useFeedback} from './useFeedback';

const m = defineMessages({
  copied: {id: 'handOff.copied', defaultMessage: 'Copied'},
});

export type HandOff = {
  openLink: (url: string) => Promise<void>;
  openDirections: (to: Point) => Promise<void>;
  /** Missing in a browser. */
  openSettings?: (page: SettingsPage) => Promise<void>;
  copy: (text: string) => Promise<void>;
  /** The link is one of the lines, because Android drops a separate one. */
  share: (title: string, ...lines: (string | undefined)[]) => Promise<void>;
};

/** The device's hand-offs to other apps, each reporting its own failure. */
export function useHandOff(): HandOff {
  const {device} = useServices();
  const {say, watch} = useFeedback();
  const {openSettings} = device;
  return {
    openLink: url => watch(device.openLink(url)),
    openDirections: to => watch(device.openDirections(to)),
    openSettings: openSettings && (page => watch(openSettings(page))),
    copy: text => watch(device.copy(text).then(() => say(m.copied))),
    share: (title, ...lines) =>
      watch(
        device
          .share(title, [title, ...lines].filter(Boolean).join('\n'))
          .then(outcome => outcome === 'copied' && say(m.copied)),
      ),
  };
}
