export const HOST = '127.0.0.1';
/** The build contains the port, so a new one needs a new build. */
export const PORT = Number(process.env.E2E_PORT ?? 4319);
export const ORIGIN = `http://${HOST}:${PORT}`;
export const BUILD_DIR = '.cache/e2e';

export const FEED_URL = `${ORIGIN}/feed.json`;
export const WEATHER_URL = 'https://api.open-meteo.com/v1/forecast';
export const PLACES_URL = 'https://overpass-api.de/api/interpreter';
