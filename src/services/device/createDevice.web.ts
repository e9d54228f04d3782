import * as Clipboard from 'expo-clipboard';

import {directionsLink, isWebLink} from '../../lib/links';
import type {Device} from './types';

async function openLink(url: string): Promise<void> {
  if (!isWebLink(url)) throw new Error(`Not a web link: ${url}`);
  window.open(url, '_blank', 'noopener,noreferrer');
}

async function copy(text: string): Promise<void> {
  if (!(await Clipboard.setStringAsync(text))) throw new Error('Not copied');
}

export function createDevice(): Device {
  return {
    helpTopics: ['openTab'],
    canShowMap: false,
    openLink,
    openDirections: to => openLink(directionsLink(to, 'web')),
    copy,

    // A page is not told whether a call began, so only a touch screen counts as a phone.
    async dial(phone) {
      const isPhone = window.matchMedia('(pointer: coarse)').matches;
      if (isPhone) window.location.href = `tel:${phone}`;
      return isPhone;
    },

    async share(title, text) {
      if (!('share' in navigator)) {
        await copy(text);
        return 'copied';
      }
      await navigator.share({title, text}).catch((error: Error) => {
        if (error.name !== 'AbortError') throw error;
      });
      return 'shared';
    },
  };
}
