import {directionsLink, isLoadable, isWebLink} from './links';

test.each([
  ['https://example.org/feed.json', true, true],
  ['http://127.0.0.1:8080/feed.json', true, true],
  ['http://example.org/', true, false],
  ['http://localhost.example.org/', true, false],
  ['http://localhost@example.org/', false, false],
  ['tel:112', false, false],
])('%s: opened %s, loaded %s', (url, opened, loaded) => {
  expect([isWebLink(url), isLoadable(url)]).toEqual([opened, loaded]);
});

test('directions are for driving', () => {
  const point = {lat: 40.85, lon: 14.12};
  expect(directionsLink(point, 'ios')).toContain('daddr=40.85,14.12&dirflg=d');
  expect(directionsLink(point, 'android')).toContain(
    'destination=40.85,14.12&travelmode=driving',
  );
});
