import { siteSchema } from './site';

it.each([
  ['dealer.example', 'https://dealer.example'],
  [' WWW.Dealer.example/ ', 'https://www.dealer.example'],
  ['https://dealer.example/ar/offers?from=https://ads.example#top', 'https://dealer.example'],
  ['dealer.example/?from=https://ads.example', 'https://dealer.example'],
  ['\u200Fhttps://dealer.example:443', 'https://dealer.example'],
  ['http://localhost:3000/index.html', 'http://localhost:3000'],
  ['معرض.example', 'https://xn--wgbkh1c.example'],
])('reads %s as the origin %s', (pasted, origin) => {
  expect(siteSchema.parse(pasted)).toBe(origin);
});

it.each(['', 'our site', 'dealer', '*.dealer.example', 'ftp://dealer.example'])(
  'refuses "%s"',
  (pasted) => {
    expect(siteSchema.safeParse(pasted).success).toBe(false);
  },
);
