// Finds keywords in a name. constants/keywords.js has the words and their notation.
import { HINT_KEYWORDS, KIND_KEYWORDS, TOPIC_KEYWORDS } from '../constants/keywords';
import { foldText } from './text';

// A run of one script, or one emoji. The change of script is the only word boundary that Japanese has.
const WORD =
  /[a-z0-9&]+|[\u30a1-\u30fa\u30fc]+|[\u3041-\u3096]+|[\u3400-\u9fff]+|[\uac00-\ud7a3]+|[\u2600-\u27bf\u{1f300}-\u{1faff}]/gu;
const UNSPACED = /[\u3041-\u9fff\uac00-\ud7a3]+/g;
const PHRASE_MAX_WORDS = 3;
const COMPOUND_MIN_CHARS = 3;
const FRAGMENT_MAX_CHARS = 6;

/** Every way of writing a keyword that would match the text. Looking these up is far cheaper than trying each keyword. */
function forEachForm(text, visit) {
  const words = text.match(WORD) ?? [];
  words.forEach((word, index) => {
    for (const form of word.endsWith('s') ? [word, word.slice(0, -1)] : [word]) {
      visit(form);
      visit(`*${form}`);
      // What stands before the ending must be long enough to be a word too: "Stadtpark" is a park, "Spark" is not.
      const firstStart = /^[a-z]/.test(form) ? COMPOUND_MIN_CHARS : 1;
      for (let start = firstStart; start < form.length; start += 1) visit(`*${form.slice(start)}`);
    }
    let phrase = word;
    for (const next of words.slice(index + 1, index + PHRASE_MAX_WORDS)) visit((phrase += `_${next}`));
  });
  for (const run of text.match(UNSPACED) ?? []) {
    for (let start = 0; start < run.length; start += 1) {
      const last = Math.min(run.length, start + FRAGMENT_MAX_CHARS);
      for (let end = start + 1; end <= last; end += 1) visit(`*${run.slice(start, end)}*`);
    }
  }
}

function createMatcher(groups) {
  let ranks;
  return (text) => {
    // Built on first use, which a background wake never reaches. Reversed, so that a word's first group wins.
    ranks ??= new Map(
      groups
        .flatMap(([, words], rank) =>
          foldText(words)
            .trim()
            .split(/\s+/)
            .map((word) => [word, rank]),
        )
        .reverse(),
    );
    let best = groups.length;
    forEachForm(foldText(text), (form) => {
      const rank = ranks.get(form);
      if (rank < best) best = rank;
    });
    return groups[best]?.[0] ?? null;
  };
}

const matchName = createMatcher([...KIND_KEYWORDS, ...HINT_KEYWORDS]);
const matchTopic = createMatcher([...KIND_KEYWORDS, ...TOPIC_KEYWORDS]);

// "Jardim da Igreja" is a garden and "Bar at the Grand Hotel" a bar: what comes before the preposition names the kind.
const PREPOSITION = / (?:at|of|on|by|am|im|an|de|du|des|del|di|da|do|das|dos|della) (?!ville|jeunesse)/i;

function matchHeadFirst(name) {
  const end = name.search(PREPOSITION);
  return (end > 0 ? matchName(name.slice(0, end)) : null) ?? matchName(name);
}

/** By the place's type if it has one, and otherwise by its name. Null when the name gives no clue. */
export const categoryOfPlace = ({ rawType, name }) =>
  rawType ? (matchTopic(rawType) ?? 'other') : matchHeadFirst(name);

/** What a list's name or emoji says that its places are, or null. */
export const categoryOfList = (name, emoji) => matchTopic(name) ?? matchTopic(emoji ?? '');
