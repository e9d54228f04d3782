/** react-native-maps crashes on import in a browser, where the Map tab is a list. */
export function PlaceMap(): null {
  return null;
}
