// A stand-in matcher for tests: whatever the photo, the first three pins by name get fixed scores.
import type { Database } from '../src/db/database.ts';
import type { Matcher } from '../src/matcher/matcher.ts';
import { pins } from '../src/modules/catalog/tables.ts';

const FIXED_SCORES = [0.91, 0.64, 0.3];

export function createFixedScoreMatcher(database: Database): Matcher {
  return {
    isReady: () => true,
    async findMatches() {
      const rows = await database
        .select({ pinId: pins.id })
        .from(pins)
        .orderBy(pins.sortName, pins.id)
        .limit(FIXED_SCORES.length);
      return rows.map(({ pinId }, index) => ({ pinId, score: FIXED_SCORES[index] ?? 0 }));
    },
    close: () => Promise.resolve(),
  };
}
