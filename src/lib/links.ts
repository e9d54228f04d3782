import type {Point} from '../types/feed';

const WEB_LINK = /^https?:\/\/[^\s/\\?#@]+(?:[/?#]\S*)?$/i;
const LOOPBACK =
  /^https?:\/\/(?:localhost|127\.0\.0\.1|\[::1\])(?::\d+)?(?:[/?#]|$)/i;

/** What may be opened in the browser. */
export function isWebLink(url: string): boolean {
  return WEB_LINK.test(url);
}

export function isLoopback(url: string): boolean {
  return LOOPBACK.test(url);
}

/** What the app itself may load. */
export function isLoadable(url: string): boolean {
  return isWebLink(url) && (/^https:/i.test(url) || isLoopback(url));
}

export function directionsLink({lat, lon}: Point, platform: string): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=driving`;
}

export function placeLink({lat, lon}: Point): string {
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`;
}

export const CREDIT_LINKS = {
  istat: 'https://www.istat.it/',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  openMeteo: 'https://open-meteo.com/',
} as const;
