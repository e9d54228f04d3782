/** Overpass refuses a client that does not name itself, and a stale feed would delay an alert. */
export const REQUEST_HEADERS: Record<string, string> = {
  'User-Agent': 'LocalCivicInfo/1 (unofficial civic guide for Campania)',
  'Cache-Control': 'no-cache',
};
