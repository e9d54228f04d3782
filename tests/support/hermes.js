// Node has these and Hermes does not, so a test would pass where a phone crashes.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
