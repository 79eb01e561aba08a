import { describeLastSeen, findMainUrl, getPlatformName, getWebUrl, listSources } from './sources';

test.each([
  ['bienici', 'Bien’ici'],
  ['agence-du-golfe', 'Agence du golfe'],
  ['Sample Portal', 'Sample Portal'],
  ['constructor', 'Constructor'],
])('platform %s is named %s', (platform, expectedName) => {
  expect(getPlatformName(platform)).toBe(expectedName);
});

test.each([
  ['2026-06-16T12:00:00', 'Seen today'],
  ['2026-06-15T00:10:00', 'Seen today'],
  ['2026-06-14T23:50:00', 'Seen yesterday'],
  ['2026-06-05T12:00:00', 'Seen 10 days ago'],
])('on 15 June, a listing last seen at %s reads "%s"', (lastSeenAt, expectedText) => {
  expect(describeLastSeen({ lastSeenAt }, new Date('2026-06-15T12:00:00'))).toBe(expectedText);
});

test.each(['javascript:alert(1)', 'tel:0123456789', null])('URL %s is not opened', (url) => {
  expect(getWebUrl({ url })).toBeNull();
});

test('the main URL is that of the most recently seen listing that has one', () => {
  const sourceRefs = [
    { url: 'https://example.com/old', lastSeenAt: '2026-06-01T00:00:00Z' },
    { url: 'https://example.com/recent', lastSeenAt: '2026-06-10T00:00:00Z' },
    { url: null, lastSeenAt: '2026-06-15T00:00:00Z' },
  ];

  expect(findMainUrl(sourceRefs)).toBe('https://example.com/recent');
});

test('repeated listings of one platform without a URL appear once', () => {
  const older = { platform: 'agency', url: null, lastSeenAt: '2026-06-01T00:00:00Z' };
  const newer = { ...older, lastSeenAt: '2026-06-10T00:00:00Z' };

  expect(listSources([older, newer])).toEqual([newer]);
});
