// Scores country and category detection on labelled files: arrays of {name, lat, lng} with a `country` or a `category`.
import { readFileSync } from 'node:fs';

import { categoryOfPlace } from '../utils/category';
import { countryAt } from '../utils/country';
import { runCommand, UsageError } from './lib/command';

const share = (part, whole) => `${part} of ${whole} (${((100 * part) / whole).toFixed(2)}%)`;

function scoreCountries(rows) {
  const right = rows.filter((row) => countryAt(row.lat, row.lng) === row.country);
  return `${share(right.length, rows.length)} right`;
}

/** "Wrong" is a wrong category. A name that gives no clue is neither right nor wrong. */
function scoreCategories(rows) {
  const guesses = rows.map((row) => [categoryOfPlace(row), row.category]).filter(([guess]) => guess);
  const right = guesses.filter(([guess, label]) => guess === label).length;
  return `${share(right, rows.length)} right, ${share(guesses.length - right, rows.length)} wrong`;
}

runCommand({ usage: 'npm run score-detection -- <labelled file>…' }, (files) => {
  if (files.length === 0) throw new UsageError('Name a labelled file.');
  for (const file of files) {
    const rows = JSON.parse(readFileSync(file, 'utf8'));
    console.log(`${file}: ${'country' in rows[0] ? scoreCountries(rows) : scoreCategories(rows)}`);
  }
});
