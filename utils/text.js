export const numberLabel = (number) => String(number).replace(/\B(?=(\d{3})+(?!\d))/g, ',');

/** "1 place", "1,200 places". */
export const countOf = (count, noun) => `${numberLabel(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Rounded to 10 m, then kilometres with one decimal. */
export function distanceLabel(meters) {
  const rounded = Math.max(10, Math.round(meters / 10) * 10);
  return rounded < 1000 ? `${rounded} m` : `${numberLabel((meters / 1000).toFixed(1))} km`;
}

/** The exact radius: rounding would make neighbouring steps read the same. */
export const radiusLabel = (meters) => `${meters} m`;

/** One trimmed line of at most `maxChars` characters. */
export function oneLine(text, maxChars) {
  const line = text.replace(/[\s\u0000-\u001f]+/g, ' ').trim();
  return line.length > maxChars ? Array.from(line).slice(0, maxChars).join('') : line;
}

// Letters that Unicode does not split into a base and an accent, and the apostrophes that phones type.
const PLAIN_FORMS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ', '’': "'", '‘': "'" };
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Lower case without accents, for comparing. */
export function foldText(text) {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, '')
    .replace(UNSPLIT, (letter) => PLAIN_FORMS[letter])
    .normalize('NFC');
}

const AGE_UNITS = [
  ['day', 86_400_000],
  ['hour', 3_600_000],
  ['minute', 60_000],
];

/** "just now", "3 hours ago". */
export function ageLabel(isoTime, now) {
  const elapsed = now - Date.parse(isoTime);
  const [noun, length] = AGE_UNITS.find(([, ms]) => elapsed >= ms) ?? [];
  return noun ? `${countOf(Math.floor(elapsed / length), noun)} ago` : 'just now';
}
