// A collector in a list, with their Follow button.
import type { Collector } from '../../api/generated';
import { CollectorRow } from '../../components/CollectorRow';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { FollowButton } from './FollowButton';

export function FollowRow({ collector }: { collector: Collector }) {
  const isOwn = useAppSelector(selectAccountId) === collector.id;
  return (
    <CollectorRow
      collector={collector}
      trailing={!isOwn && <FollowButton collector={collector} variant="secondary" paddingHorizontal="$lg" />}
    />
  );
}
