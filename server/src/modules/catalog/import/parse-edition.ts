// Parses an edition as collectors write it: "LE 1,500", "Limited Release", "OE".
import { CellError } from '../../../spreadsheet/errors.ts';
import { parseCount } from '../../../spreadsheet/parse-numbers.ts';
import type { EditionType } from '../schemas.ts';

const MAX_EDITION_SIZE = 100_000_000;

const TYPE_PATTERNS: [EditionType, RegExp][] = [
  ['limited_release', /^(lr|limitedrelease)$/],
  ['limited', /^(le|(ltd|limited)(edition)?)(of)?$/],
  ['open', /^(oe|open(edition)?|unlimited)$/],
  ['unknown', /^(other|notstated|othernotstated|)$/],
];

export interface Edition {
  type: EditionType;
  size: number | null;
}

export function parseEdition(text: string): Edition {
  const [, label = '', digits] = /^(\D*)(\d.*?)?(?:\s*(?:pcs|pieces))?\)?$/is.exec(text) ?? [];
  const letters = label.toLowerCase().replace(/[\s_./(:]|(?<=\p{L})\s*-/gu, '');
  const type = TYPE_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0];
  if (!type) throw new CellError(`"${text}" is not an edition. Write OE, LR, LE, "LE 1500" or nothing`);
  return { type, size: digits ? parseCount(digits, 1, MAX_EDITION_SIZE) : null };
}

/** Either column may state the type, the size or both. A size alone means a limited edition. */
export function mergeEditions(fromTypeColumn?: Edition | null, fromSizeColumn?: Edition | null) {
  const editions = [fromTypeColumn, fromSizeColumn].flatMap((edition) => edition ?? []);
  const sizes = [...new Set(editions.flatMap((edition) => edition.size ?? []))];
  if (sizes.length > 1) throw new CellError(`edition_type and edition_size disagree: ${sizes.join(' and ')}`);
  const [size = null] = sizes;
  const type = editions.find((edition) => edition.type !== 'unknown')?.type ?? (size ? 'limited' : undefined);
  // A column that the file lacks stays undefined, unless the other column supplies its value.
  return {
    editionType: type ?? (fromTypeColumn === undefined ? undefined : 'unknown'),
    editionSize: size ?? (fromSizeColumn === undefined ? undefined : null),
  } as const;
}
