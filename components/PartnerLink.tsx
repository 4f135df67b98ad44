// The other collector of an order or a trade. It opens their profile, unless their account has been deleted.
import type { CollectorSummary } from '../api/generated';
import { useOpenProfile } from '../hooks/useOpenProfile';
import { joinDetails, preventWrapping } from '../utils/format';
import { CollectorLine } from './CollectorLine';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function PartnerLink({ collector, detail }: { collector: CollectorSummary; detail: string }) {
  const openProfile = useOpenProfile();
  if (collector.handle === '') return <CollectorLine collector={collector} caption={detail} />;
  return (
    <Touchable label={`${collector.displayName}, view profile`} onPress={() => openProfile(collector.id)}>
      <CollectorLine
        collector={collector}
        caption={joinDetails(`@${collector.handle}`, preventWrapping(detail))}
        trailing={<Icon name="chevron-forward" size="small" color="$textSecondary" />}
      />
    </Touchable>
  );
}
