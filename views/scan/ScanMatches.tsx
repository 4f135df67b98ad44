// A scan's matches: the leading one and the rest, or "No confident match".
import type { ReactNode } from 'react';
import { View } from 'tamagui';
import type { ScanMatch } from '../../api/generated';
import { AuthenticityNote } from '../../components/AuthenticityNote';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { findLeadingMatch } from '../../utils/matchConfidence';
import { LeadingMatchCard } from './LeadingMatchCard';
import { MatchRow } from './MatchRow';
import { NoConfidentMatch } from './NoConfidentMatch';

interface ScanMatchesProps {
  matches: ScanMatch[];
  onScanAgain: () => void;
  onAdded?: () => void;
  /** Further buttons for "No confident match". */
  noMatchActions?: ReactNode;
}

export function ScanMatches({ matches, onScanAgain, onAdded, noMatchActions }: ScanMatchesProps) {
  const leadingMatch = findLeadingMatch(matches);
  const otherMatches = matches.filter((match) => match !== leadingMatch);
  return (
    <>
      <SectionHeader
        title={leadingMatch ? 'Is this your pin?' : 'No confident match'}
        action={{ label: 'Scan again', onPress: onScanAgain }}
      />
      {leadingMatch ? (
        <LeadingMatchCard match={leadingMatch} onAdded={onAdded} />
      ) : (
        <NoConfidentMatch>{noMatchActions}</NoConfidentMatch>
      )}
      {matches.length > 0 && (
        <View paddingVertical="$xs">
          <AuthenticityNote />
        </View>
      )}
      {otherMatches.length > 0 && (
        <Text role="heading" variant="caption" weight="semibold" secondary marginTop="$xs">
          {leadingMatch ? 'Other matches' : 'Closest pins'}
        </Text>
      )}
      {otherMatches.map((match) => (
        <MatchRow key={match.pinId} match={match} onAdded={onAdded} />
      ))}
    </>
  );
}
