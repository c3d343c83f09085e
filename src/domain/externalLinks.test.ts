import fc from 'fast-check';

import { buildCallUrl, buildEmailUrl, buildMapsUrl, buildMessageUrl } from './externalLinks';

describe('buildCallUrl', () => {
  test.each([
    ['(503) 555-0142', 'tel:5035550142'],
    ['\u202a+1 503\u2011555\u20110142\u202c', 'tel:+15035550142'],
    ['+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['(+31) 6 12345678', 'tel:+31612345678'],
    ['0044 20 7946 0958', 'tel:00442079460958'],
    ['030/1234567', 'tel:0301234567'],
    ['503-555-0142 ext. 12', 'tel:5035550142,12'],
    ['503-555-0142 x12', 'tel:5035550142,12'],
    ['503-555-0142 #12', 'tel:5035550142,12'],
    ['5035550142,12', 'tel:5035550142,12'],
    ['Mum: 503 555 0142 (after 5)', 'tel:5035550142'],
    ['503-555-0142 (2nd line)', 'tel:5035550142'],
    ['503-555-0142 / 503-555-0199', 'tel:5035550142'],
    ['503-555-0142, 503-555-0199', 'tel:5035550142'],
    ['1-800-FLOWERS', 'tel:18003569377'],
    ['０９０−１２３４−５６７８', 'tel:09012345678'],
    ['*67 503 555 0142', 'tel:*675035550142'],
    ['#31#0612345678', 'tel:%2331%230612345678'],
    ['ask her mother', null],
    ['503 555 0142 9am-5pm', 'tel:5035550142'],
    ['5035550142 5035550143', 'tel:5035550142'],
    ['(503) 555-0142 (9-5)', 'tel:5035550142'],
    ['+44 20 7946 0958 / 456', 'tel:+442079460958'],
    ['0044 (0)20 7946 0958', 'tel:00442079460958'],
    ['555-0142 / 555-0199', 'tel:5550142'],
    ['+49 33203/1234567', 'tel:+49332031234567'],
  ])('converts %j', (phone, url) => {
    expect(buildCallUrl(phone, 'US')).toBe(url);
  });
});

describe('buildMessageUrl', () => {
  test.each([
    ['ios', '&'],
    ['android', '?'],
  ])('on %s the body follows %s', (platform, separator) => {
    expect(buildMessageUrl('503 555 0142 x12', 'US', platform, 'A & B: 50%?')).toBe(
      `sms:5035550142${separator}body=A%20%26%20B%3A%2050%25%3F`,
    );
  });
});

describe('buildEmailUrl', () => {
  test('keeps URL syntax in the address as text', () => {
    expect(buildEmailUrl('a+b?cc=c@example.com')).toBe('mailto:a%2Bb%3Fcc%3Dc@example.com');
  });
});

describe('buildMapsUrl', () => {
  test('delivers any text as the only query parameter', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme' }),
        fc.string(),
        fc.constantFrom('ios', 'android'),
        (first, second, platform) => {
          const location = `${first}${second}`.replace(/\s+/g, ' ').trim();
          expect([...new URL(buildMapsUrl(location, platform)).searchParams]).toEqual([
            ['q', location],
          ]);
        },
      ),
      { seed: 3, numRuns: 500 },
    );
  });

  test('encodes parentheses, which Android reads as a label', () => {
    expect(buildMapsUrl('Park (north gate)', 'android')).toBe(
      'geo:0,0?q=Park%20%28north%20gate%29',
    );
  });

  test('opens a pasted maps link itself', () => {
    expect(buildMapsUrl('https://maps.app.goo.gl/abc', 'ios')).toBe('https://maps.app.goo.gl/abc');
  });

  test('treats any other link as a query', () => {
    expect(buildMapsUrl('https://maps.apple.com.example.com/', 'ios')).toMatch(
      /^https:\/\/maps\.apple\.com\/\?q=/,
    );
  });
});
