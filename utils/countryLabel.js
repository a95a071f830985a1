import COUNTRY_NAMES from '../assets/countryNames.json';

const NO_COUNTRY = '—';
const REGIONAL_LETTER_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export const countryNameOf = (code) => COUNTRY_NAMES[code] ?? NO_COUNTRY;

export const flagOf = (code) =>
  code ? String.fromCodePoint(...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_LETTER_OFFSET)) : NO_COUNTRY;
