// Turns the evidence for each candidate into one calibrated score for each pin.
import type { Match } from '../matcher.ts';
import type { Evidence } from './verify-candidate.ts';

export interface VerifiedImage {
  pinId: string;
  evidence: Evidence;
}

export interface ScoreModel {
  bias: number;
  weights: Record<keyof Evidence, number>;
}

/** Printed by `npm run bench:scan:fit`. Fit it again after changing any earlier stage. */
export const SCORE_MODEL: ScoreModel = {
  bias: -12.04,
  weights: {
    logVotes: 1.22,
    colorCorrelation: 3.1,
    worstColorError: -11.67,
    centerCorrelation: 7.07,
    overallCorrelation: -4.9,
    centerCoverage: 6.82,
    visibleShare: 2.11,
  },
};

/**
 * Probabilities and the scores shown for them, with straight lines in between. The probabilities are
 * cautious, because the catalog that they were fitted on has some pins under two ids.
 */
const SCORE_CURVE = [
  { probability: 0, score: 0 },
  { probability: 0.01, score: 0.4 },
  { probability: 0.5, score: 0.6 },
  { probability: 0.85, score: 0.8 },
  { probability: 1, score: 0.99 },
];

function computeLogit({ bias, weights }: ScoreModel, evidence: Evidence): number {
  return Object.entries(weights).reduce(
    (sum, [name, weight]) => sum + weight * evidence[name as keyof Evidence],
    bias,
  );
}

function convertToScore(probability: number): number {
  const index = Math.max(
    1,
    SCORE_CURVE.findIndex((point) => point.probability >= probability),
  );
  const [lower, upper] = [SCORE_CURVE[index - 1]!, SCORE_CURVE[index]!];
  const share = (probability - lower.probability) / (upper.probability - lower.probability);
  return lower.score + share * (upper.score - lower.score);
}

/** A softmax over the pins, each represented by its best image, and "none of them", whose logit is 0. */
export function scoreMatches(images: VerifiedImage[]): Match[] {
  const oddsByPin = new Map<string, number>();
  for (const { pinId, evidence } of images) {
    const odds = Math.exp(computeLogit(SCORE_MODEL, evidence));
    if (odds > (oddsByPin.get(pinId) ?? 0)) oddsByPin.set(pinId, odds);
  }
  const totalOdds = [...oddsByPin.values()].reduce((sum, odds) => sum + odds, 1);
  return [...oddsByPin]
    .map(([pinId, odds]) => ({ pinId, score: convertToScore(odds / totalOdds) }))
    .sort((first, second) => second.score - first.score);
}
