/** `date` is "YYYY-MM-DD" in the town's zone; `code` is a WMO weather code. */
export type WeatherDay = {
  date: string;
  tMin: number;
  tMax: number;
  code: number;
};
