// The top of a profile: who the collector is, their follower counts and their bio.
import { StackActions, useNavigation } from '@react-navigation/native';
import { View, XStack, YStack } from 'tamagui';
import type { CollectorProfile } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { NameHeading } from '../../components/NameHeading';
import { RatingLine } from '../../components/RatingLine';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatCollectorCaption } from '../../utils/collectorLabels';
import { formatNumber, joinDetails, preventWrapping } from '../../utils/format';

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
      marginVertical={useIsLargeText() ? 0 : -SPACE.md}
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
  const isLargeText = useIsLargeText();
  return (
    <>
      <View
        {...(!isLargeText && { flexDirection: 'row', alignItems: 'center' })}
        columnGap="$lg"
        rowGap="$sm"
      >
        <Avatar collector={profile} size="large" tone={isOwn ? 'selected' : undefined} />
        <YStack flex={isLargeText ? undefined : 1} gap="$xs">
          <NameHeading name={profile.displayName} variant="subtitle" />
          <Text variant="caption" secondary>
            {joinDetails(
              formatCollectorCaption(profile),
              profile.isFollower && preventWrapping('Follows you'),
            )}
          </Text>
          <RatingLine rating={profile.rating} />
          <XStack flexWrap="wrap" columnGap="$md">
            <FollowCount profile={profile} relation="followers" />
            <FollowCount profile={profile} relation="following" />
          </XStack>
        </YStack>
      </View>
      {profile.bio !== '' && <Text>{profile.bio}</Text>}
    </>
  );
}
