// A collector in a list. The row opens their profile, and a control can stand beside it.
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';
import type { CollectorSummary } from '../api/generated';
import { useOpenProfile } from '../hooks/useOpenProfile';
import { formatCollectorCaption } from '../utils/collectorLabels';
import { CollectorLine } from './CollectorLine';
import { Touchable } from './Touchable';

interface CollectorRowProps {
  collector: CollectorSummary;
  caption?: string;
  trailing?: ReactNode;
}

export function CollectorRow({
  collector,
  caption = formatCollectorCaption(collector),
  trailing,
}: CollectorRowProps) {
  const openProfile = useOpenProfile();
  return (
    <XStack alignItems="center" gap="$md">
      <Touchable
        label={`${collector.displayName}, ${caption}`}
        flex={1}
        paddingVertical="$sm"
        onPress={() => openProfile(collector.id)}
      >
        <CollectorLine collector={collector} caption={caption} />
      </Touchable>
      {trailing}
    </XStack>
  );
}
