// The top of a profile: who the collector is, their follower counts and their bio.
import { StackActions, useNavigation } from '@react-navigation/native';
import { XStack, YStack } from 'tamagui';
import type { CollectorProfile } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { RatingLine } from '../../components/RatingLine';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/theme';
import { formatCollectorCaption } from '../../utils/collectorLabels';
import { formatNumber, joinDetails } from '../../utils/format';

function FollowCount({
  profile,
  relation,
}: {
  profile: CollectorProfile;
  relation: 'followers' | 'following';
}) {
  const navigation = useNavigation();
  const count = relation === 'followers' ? profile.followerCount : profile.followingCount;
  const noun = relation === 'followers' && count === 1 ? 'follower' : relation;
  return (
    <Touchable
      label={`${count} ${noun}`}
      minHeight="$touch"
      marginVertical={-SPACE.md}
      justifyContent="center"
      onPress={() => navigation.dispatch(StackActions.push('Follows', { collectorId: profile.id, relation }))}
    >
      <Text variant="caption" secondary>
        <Text variant="caption" weight="bold">
          {formatNumber(count)}
        </Text>{' '}
        {noun}
      </Text>
    </Touchable>
  );
}

export function ProfileSummary({ profile, isOwn }: { profile: CollectorProfile; isOwn: boolean }) {
  return (
    <>
      <XStack alignItems="center" gap="$lg">
        <Avatar collector={profile} size="large" tone={isOwn ? 'selected' : undefined} />
        <YStack flex={1} gap="$xs">
          <Text role="heading" variant="subtitle" numberOfLines={2}>
            {profile.displayName}
          </Text>
          <Text variant="caption" secondary>
            {joinDetails(formatCollectorCaption(profile), profile.isFollower && 'Follows you')}
          </Text>
          <RatingLine rating={profile.rating} />
          <XStack flexWrap="wrap" columnGap="$md">
            <FollowCount profile={profile} relation="followers" />
            <FollowCount profile={profile} relation="following" />
          </XStack>
        </YStack>
      </XStack>
      {profile.bio !== '' && <Text>{profile.bio}</Text>}
    </>
  );
}
