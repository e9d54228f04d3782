import {defineMessages} from 'react-intl';

import type {SettingsPage} from '../services/device/types';
import type {Point} from '../types/feed';
import {useServices, useToast} from './useRuntime';
import {useTapGuard} from './useTapGuard';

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
  const guardTaps = useTapGuard();
  /** The other app takes a moment to appear, and a second tap would open it twice. */
  function leaveFor(action: Promise<unknown>): Promise<void> {
    guardTaps();
    return showIfFails(action);
  }
  return {
    openLink: url => leaveFor(device.openLink(url)),
    openDirections: to => leaveFor(device.openDirections(to)),
    openSettings: openSettings && (page => leaveFor(openSettings(page))),
    copy: text => showIfFails(device.copy(text).then(() => show(m.copied))),
    share: (title, ...lines) =>
      leaveFor(
        device
          .share(title, [title, ...lines].filter(Boolean).join('\n'))
          .then(outcome => outcome === 'copied' && show(m.copied)),
      ),
  };
}
