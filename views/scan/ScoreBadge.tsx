// A match's similarity as a percentage, with "Confident" or "Possible" where it reaches those scores.
import { Badge } from '../../components/Badge';
import { joinDetails } from '../../utils/format';
import { formatScore, getMatchConfidence } from '../../utils/matchConfidence';

const CONFIDENCE_STYLES = {
  confident: { label: 'Confident', tone: 'success' },
  possible: { label: 'Possible', tone: 'warning' },
  weak: { label: null, tone: 'muted' },
} as const;

export function describeScore(score: number): string {
  return joinDetails(CONFIDENCE_STYLES[getMatchConfidence(score)].label, formatScore(score));
}

export function ScoreBadge({ score }: { score: number }) {
  return <Badge tone={CONFIDENCE_STYLES[getMatchConfidence(score)].tone} label={describeScore(score)} />;
}
