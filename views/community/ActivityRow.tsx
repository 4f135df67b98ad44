// One notification: who did what, when, and a picture of what it concerns.
import { useLinkTo } from '@react-navigation/native';
import { View, YStack } from 'tamagui';
import type { Activity } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/MediaImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useServices';
import { shortenName } from '../../utils/collectorLabels';
import { formatTimeAgo } from '../../utils/dates';
import { NOTIFICATION_CATEGORIES } from '../../utils/notificationLabels';

const SQUARE_STYLE = {
  width: '$touch',
  height: '$touch',
  overflow: 'hidden',
  backgroundColor: '$surfaceMuted',
} as const;

export function ActivityRow({ activity }: { activity: Activity }) {
  const { actor, summary, preview, imageUrl, category, isRead } = activity;
  const { now } = useServices();
  const isLargeText = useIsLargeText();
  const linkTo = useLinkTo();
  const timeAgo = formatTimeAgo(activity.createdAt, now());
  return (
    <Touchable
      label={[!isRead && 'New:', actor?.displayName, `${summary}.`, preview, timeAgo]
        .filter(Boolean)
        .join(' ')}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      paddingVertical={10}
      onPress={() => linkTo(activity.path)}
    >
      {actor ? (
        <Avatar collector={actor} />
      ) : (
        <View {...SQUARE_STYLE} alignItems="center" justifyContent="center" borderRadius="$pill">
          <Icon name={NOTIFICATION_CATEGORIES[category].icon} />
        </View>
      )}
      <YStack flex={1}>
        <Text numberOfLines={isLargeText ? undefined : 4}>
          {actor && <Text weight="semibold">{shortenName(actor.displayName)} </Text>}
          {summary}
        </Text>
        {preview && (
          <Text variant="caption" secondary numberOfLines={2}>
            “{preview}”
          </Text>
        )}
        <Text
          variant="caption"
          weight={isRead ? 'regular' : 'semibold'}
          color={isRead ? '$textSecondary' : '$link'}
        >
          {isRead ? timeAgo : `New · ${timeAgo}`}
        </Text>
      </YStack>
      {imageUrl && !isLargeText && (
        <View {...SQUARE_STYLE} borderRadius="$small">
          <MediaImage url={imageUrl} />
        </View>
      )}
    </Touchable>
  );
}
