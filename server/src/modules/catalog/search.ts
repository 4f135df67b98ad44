// Turns typed text into a full-text query: every word is a prefix, and an unknown word is corrected
// to the nearest words in the catalog.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { searchTerms } from './tables.ts';

const MAX_WORD_COUNT = 12;
const MIN_CORRECTED_LENGTH = 3;
const MIN_TWO_TYPO_LENGTH = 7;
const MAX_CORRECTED_LENGTH = 40;
const MAX_CORRECTION_COUNT = 8;
/** Catalogs write "Chip & Dale" as often as "Chip and Dale". */
const STOP_WORDS = new Set(['and', 'the']);

type QueryWord = { word: string; isKnown: boolean };

export interface Search {
  /** The text as `normalize_search_text` returns it. */
  normalizedText: string;
  /** A tsquery for every word, as a prefix or corrected. */
  prefixQuery: string;
  /** A tsquery for every word exactly. */
  wholeWordQuery: string;
}

/** Undefined without a query, which filters nothing. An empty query matches nothing. */
export function matchesQuery(vector: SQLWrapper, tsquery: SQL | undefined): SQL | undefined {
  return tsquery && sql`(${vector} @@ ${tsquery}::tsquery)`;
}

const splitWords = defineStatement((executor, { text }: Placeholders<{ text: string }>) =>
  executor
    .select({
      word: sql<string>`word`,
      isKnown: sql<boolean>`(
        select true from ${searchTerms} where term ~>=~ word and term ~<~ (word || chr(1114111)) limit 1) is true`,
    })
    .from(sql`unnest(string_to_array(normalize_search_text(${text}), ' ')) as word`),
);

/** Swapping two letters is one typo, though Levenshtein distance counts two edits. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

async function findCorrections(executor: Executor, { word, isKnown }: QueryWord): Promise<string[]> {
  if (isKnown || word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH || /\d/.test(word))
    return [];
  const maxDistance = word.length >= MIN_TWO_TYPO_LENGTH ? 2 : 1;
  const transpositions = sql`${sql.param(listTranspositions(word))}::text[]`;
  // A word may also be a mistyped beginning of a term, which ranks just behind a whole term.
  const { rows } = await executor.execute<{ term: string; distance: number }>(sql`
    select term, distance from (
      select term, least(
        case when term = any(${transpositions}) then 1 else levenshtein(left(term, 50), ${word}) end,
        case when length(${word}) > 4 then levenshtein(left(term, length(${word})), ${word}) + 0.5 end
      )::float as distance
      from ${searchTerms}
      where term % ${word} or term like ${`${[...word].slice(0, 2).join('')}%`} or term = any(${transpositions})
    ) as candidates
    where floor(distance) <= ${maxDistance}
    order by distance, term limit ${MAX_CORRECTION_COUNT}`);
  return rows.filter((row) => row.distance === rows[0]?.distance).map((row) => row.term);
}

// Normalized words contain neither quotes nor backslashes.
const quoteLexeme = (word: string) => `'${word}'`;

/** Returns null for empty text, which filters nothing. */
export async function prepareSearch(executor: Executor, text: string | undefined): Promise<Search | null> {
  if (!text) return null;
  const allWords = await splitWords(executor, { text });
  const significantWords = allWords.filter(({ word }) => !STOP_WORDS.has(word));
  const words = (significantWords.length > 0 ? significantWords : allWords).slice(0, MAX_WORD_COUNT);

  const clauses: string[] = [];
  for (const queryWord of words) {
    const corrections = await findCorrections(executor, queryWord);
    clauses.push(`(${[`${quoteLexeme(queryWord.word)}:*`, ...corrections.map(quoteLexeme)].join(' | ')})`);
  }
  return {
    normalizedText: allWords.map(({ word }) => word).join(' '),
    prefixQuery: clauses.join(' & '),
    wholeWordQuery: words.map(({ word }) => quoteLexeme(word)).join(' & '),
  };
}
