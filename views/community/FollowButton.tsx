// Follows or unfollows a collector. It changes at once, and changes back if the request fails.
import { useState } from 'react';
import {
  useFollowCollectorMutation,
  useUnfollowCollectorMutation,
  type Collector,
} from '../../api/generated';
import { Button, type ButtonProps } from '../../components/Button';
import { useRequestToast } from '../../hooks/useRequestToast';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { playSelectionHaptic } from '../../services/haptics';

export function FollowButton({ collector, ...buttonProps }: Partial<ButtonProps> & { collector: Collector }) {
  const requireAccount = useRequireAccount();
  const reportRequest = useRequestToast();
  const [follow, followRequest] = useFollowCollectorMutation();
  const [unfollow, unfollowRequest] = useUnfollowCollectorMutation();
  // The choice stands until the collector is refetched, or the list recycles this row.
  const [choice, setChoice] = useState<{ collector: Collector; isFollowing: boolean }>();
  const isFollowing = choice?.collector === collector ? choice.isFollowing : collector.isFollowing;

  async function toggleFollow() {
    if (followRequest.isLoading || unfollowRequest.isLoading) return;
    setChoice({ collector, isFollowing: !isFollowing });
    playSelectionHaptic();
    const request = (isFollowing ? unfollow : follow)({ collectorId: collector.id });
    const toast = isFollowing ? undefined : { message: `You’re following ${collector.displayName}` };
    if (!(await reportRequest(request, toast))) setChoice(undefined);
  }

  return (
    <Button
      compact
      {...buttonProps}
      label={isFollowing ? 'Following' : 'Follow'}
      accessibilityLabel={`${isFollowing ? 'Following' : 'Follow'} ${collector.displayName}`}
      variant={isFollowing ? 'outline' : buttonProps.variant}
      onPress={() => requireAccount(() => void toggleFollow())}
    />
  );
}
