import * as fc from 'fast-check';

import { SEEDED } from '../../test/support/world';
import { readListLink } from '../listLink';

const ID = '-bCdEfGh_jKlMnOpQrStUv';
const LIST = `https://www.google.com/maps/placelists/list/${ID}`;
const DATA = `https://www.google.com/maps/@/data=!3m1!4b1!4m3!11m2!2s${ID}!3e3?entry=tts`;
const SHORT = 'https://maps.app.goo.gl/AbCdEfGh123456789';
const encode = encodeURIComponent;

const PASTES = [
  (link) => link,
  (link) => `  ${link}\r\n`,
  (link) => `Porto weekend · Ana\n${link}\nSent from my phone`,
  (link) => `Look at this (${link}).`,
  (link) => `"${link}", she said`,
  (link) => `<${link}>`,
  (link) => `[my list](${link})`,
  (link) => `*${link}*!`,
  (link) => `東京のリスト${link}です。`,
  (link) => `Lisbon:${link}`,
  (link) => `\u200e${link}\u200b`,
  (link) => link.replace('https', 'http'),
  (link) => link.replace('https://', ''),
  (link) => link.replace(/^https:\/\/[^/]+/, (start) => start.toUpperCase()),
  (link) => `See https://example.com/blog and https://maps.google.com/?cid=1 and ${link}`,
  (link) => `https://www.google.com/url?q=${encode(link)}&sa=D`,
  (link) => `${link.slice(0, -8)}\n${link.slice(-8)}\nThanks`,
  (link) => `Good food on Google Maps\n> ${link.slice(0, 30)}\r\n> ${link.slice(30)}`,
  (link) => `${link.slice(0, -3)}\n${link.slice(-3)}`,
  (link) => `${link}\nok`,
];

test.each([
  LIST,
  `${LIST}/`,
  `${LIST}?g_ep=abc%3D&token=x`,
  `https://www.google.com/local/userlists/list/${ID}`,
  DATA,
  DATA.replaceAll('!', '%21'),
  `https://www.google.com/maps/@48.8,2.3,12z/data=!4m2!11m1!2s${ID}`,
  LIST.replace('www.google.com', 'google.it'),
  LIST.replace('www.google.com', 'www.google.com.br'),
  LIST.replace('www.google.com', 'maps.google.co.uk'),
  `https://consent.google.com/ml?continue=${encode(DATA)}&gl=DE`,
  `https://consent.google.de/m?continue=${encode(encode(encode(LIST)))}`,
])('%s is a list, however it is pasted', (link) => {
  for (const paste of PASTES)
    expect([paste(link), readListLink(paste(link))]).toEqual([paste(link), { kind: 'list', id: ID, url: LIST }]);
});

test.each([
  [`${SHORT}?g_st=ic`, SHORT],
  [SHORT, SHORT],
  ['https://goo.gl/maps/AbCdEfGh123456789', 'https://goo.gl/maps/AbCdEfGh123456789'],
  ['https://share.google/AbCdEfGh123456789', 'https://share.google/AbCdEfGh123456789'],
])('%s is a short link, however it is pasted', (link, url) => {
  for (const paste of PASTES)
    expect([paste(link), readListLink(paste(link))]).toEqual([paste(link), { kind: 'short', url }]);
});

test.each([
  `https://www.google.com/maps/place/Caf%C3%A9/@1,2,17z/data=!4m6!11m2!2s${ID}!3e3`,
  'https://www.google.com/maps/search/pizza',
  'https://www.google.com/maps/dir/a/b',
  'https://www.google.com/maps/d/viewer?mid=1',
  'https://maps.google.com/?cid=123',
  'https://maps.google.com?q=Porto',
  'maps.google.com?q=Porto',
  'https://www.google.com/maps/@48.8,2.3,12z',
  `https://www.google.com/maps/@48.8,2.3,12z/data=!3m1!2s${ID}`,
])('%s is not a list', (link) => expect(readListLink(link)).toEqual({ kind: 'not-a-list' }));

test.each([
  '',
  'hello',
  'https://maps.app.goo.gl/',
  'https://goo.gl/abc',
  'https://www.google.com/search?q=maps',
  LIST.replace('https', 'ftp'),
  LIST.replace('google.com', 'google.com.example.org'),
  LIST.replace('www.google.com', 'notgoogle.com'),
  LIST.replace('www.google.com', 'www.google.com@example.org'),
  LIST.replace('google.com', 'google.com:8080'),
  `https://example.org/?next=${LIST}`,
  `https://consent.google.com/m?continue=${encode(LIST.replace('www.google.com', 'example.org'))}`,
])('"%s" is invalid', (text) => expect(readListLink(text)).toEqual({ kind: 'invalid' }));

test('any text gives a verdict, and only ever an address on Google', () => {
  const pieces = [
    'https://',
    'google.com',
    'goo.gl',
    '/maps/',
    'consent.',
    '?continue=',
    '%',
    '%25',
    '@',
    '\n',
    '.',
    LIST,
    SHORT,
  ];
  const text = fc
    .array(fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary' }), fc.webUrl()))
    .map((parts) => parts.join(''));
  const property = fc.property(text, (pasted) => {
    const { kind, url = '' } = readListLink(pasted);
    expect(`${kind} ${url}`).toMatch(
      /^(invalid |not-a-list |list https:\/\/www\.google\.com\/maps\/placelists\/list\/[\w-]+|short https:\/\/(maps\.app\.goo\.gl|goo\.gl\/maps|share\.google)\/[\w-]+)$/,
    );
  });
  fc.assert(property, { ...SEEDED, numRuns: 1500 });
});
