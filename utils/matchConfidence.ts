// Labels a scan match by its score, which the server has already rounded to two decimals.

export type MatchConfidence = 'confident' | 'possible' | 'weak';

const CONFIDENT_SCORE = 0.8;
const POSSIBLE_SCORE = 0.6;

export function getMatchConfidence(score: number): MatchConfidence {
  if (score >= CONFIDENT_SCORE) return 'confident';
  return score >= POSSIBLE_SCORE ? 'possible' : 'weak';
}

/** The first match, unless every score is below "Possible". Matches arrive best first. */
export function findLeadingMatch<Match extends { score: number }>([first]: Match[]): Match | undefined {
  return first && getMatchConfidence(first.score) !== 'weak' ? first : undefined;
}

export function formatScore(score: number): string {
  return `${Math.round(score * 100)}%`;
}
