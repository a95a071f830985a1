// Runs the app's own import on a link or a saved reply, to show at once whether Google's format still parses.
import { existsSync, readFileSync } from 'node:fs';

import { writeListReply } from '../dev/google/writeListReply';
import { createSimulatedPhone } from '../dev/phone/createSimulatedPhone';
import { getText } from '../services/device/getText';
import { createListFetcher } from '../services/importing/createListFetcher';
import { countryNameOf } from '../utils/countryLabel';
import { listUrlOf, readListLink } from '../utils/listLink';
import { pageUrlOf } from '../utils/listReply';
import { countOf } from '../utils/text';
import { runCommand, UsageError } from './lib/command';

const SAVED_ID = 'saved-reply-from-a-file';

/** Serves a file as the first page of a list. Any later page is empty, so a part of a list reads as a short reply. */
function fetchFromFile(path) {
  const saved = readFileSync(path, 'utf8');
  const bodyOf = (url) => (url === pageUrlOf(SAVED_ID) ? saved : writeListReply({ id: SAVED_ID, rows: [] }));
  return createListFetcher(async (url) => ({ status: 200, url, body: bodyOf(url) }), 0);
}

function printSummary({ name, places, dominantCategory, topCountryCode }) {
  console.log(
    `${name}: ${countOf(places.length, 'place')}, mostly ${dominantCategory}, ${countryNameOf(topCountryCode)}\n`,
  );
  for (const place of places) {
    const position = `${place.latitude.toFixed(5)}, ${place.longitude.toFixed(5)}`;
    console.log(
      `${place.category.padEnd(8)}${(place.countryCode ?? '—').padEnd(4)}${position.padEnd(23)}${place.name}`,
    );
  }
}

const usage = 'npm run read-list -- <link or saved reply file> [--json | --explain]';
const options = { json: { type: 'boolean' }, explain: { type: 'boolean' } };

runCommand({ usage, options }, async (words, { json, explain }) => {
  if (words.length === 0) throw new UsageError('Give a link or a file.');
  const input = words.join(' ');
  if (explain) {
    const { kind, id } = readListLink(input);
    return console.log(JSON.stringify({ kind, id }));
  }

  const isFile = existsSync(input);
  if (!isFile && /^[^:]*\.(txt|json)$/.test(input)) throw new Error(`There is no file ${input}.`);
  const phone = createSimulatedPhone({
    fetchList: isFile ? fetchFromFile(input) : createListFetcher(getText),
    now: Date.now(),
  });
  const { importer, library } = await phone.open();
  const { draft } = await importer.preview(isFile ? listUrlOf(SAVED_ID) : input);
  const { shortfalls } = await importer.confirm(draft);

  const [list] = library.store.getState().lists;
  if (json) console.log(JSON.stringify({ name: list.name, places: list.places }, null, 2));
  else printSummary(list);
  shortfalls.forEach((line) => console.error(line));
});
