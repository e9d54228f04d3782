/**
 * Overpass refuses a client that does not name itself. The system's HTTP cache
 * would delay an alert, and would keep the home town after the data is deleted.
 */
export const REQUEST_HEADERS: Record<string, string> = {
  'User-Agent': 'LocalCivicInfo/1 (unofficial civic guide for Campania)',
  'Cache-Control': 'no-cache, no-store',
};
