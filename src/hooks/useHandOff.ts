import {defineMessages} from 'react-intl';

import type {SettingsPage} from '../services/device/types';
import type {Point} from '../types/feed';
import {useServices, useToast} from './useRuntime';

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
  const {show, showIfFails} = useToast();
  const {openSettings} = device;
  return {
    openLink: url => showIfFails(device.openLink(url)),
    openDirections: to => showIfFails(device.openDirections(to)),
    openSettings: openSettings && (page => showIfFails(openSettings(page))),
    copy: text => showIfFails(device.copy(text).then(() => show(m.copied))),
    share: (title, ...lines) =>
      showIfFails(
        device
          .share(title, [title, ...lines].filter(Boolean).join('\n'))
          .then(outcome => outcome === 'copied' && show(m.copied)),
      ),
  };
}
