// A collector's profile. My own also leads to Settings, whether or not it could be loaded.
import { XStack, YStack } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { getErrorCode } from '../../api/errors';
import { useGetCollectorQuery } from '../../api/generated';
import { CollectorMenu } from '../../components/CollectorMenu';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ShareLinkButton } from '../../components/ShareLinkButton';
import { GridSkeleton, Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId, selectProfile } from '../../store/session';
import { ProfileContent } from '../../views/community/ProfileContent';

function ProfileSkeleton() {
  return (
    <>
      <Skeleton>
        <YStack gap="$lg" paddingHorizontal="$lg" paddingBottom="$xxl">
          <XStack alignItems="center" gap="$lg">
            <SkeletonBlock width="22%" aspectRatio={1} borderRadius="$pill" />
            <YStack flex={1} gap="$md">
              <SkeletonLine width="45%" />
              <SkeletonLine width="70%" />
            </YStack>
          </XStack>
          <SkeletonBlock height="$touch" borderRadius="$pill" />
        </YStack>
      </Skeleton>
      <GridSkeleton columnCount={2} rowCount={2} />
    </>
  );
}

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>) {
  const { collectorId } = route.params;
  const isOwn = useAppSelector(selectAccountId) === collectorId;
  const ownProfile = useAppSelector(selectProfile);
  const query = useGetCollectorQuery({ collectorId }, ALWAYS_REFETCH);
  // A profile that has gone, as after a block, does not stay on screen from the cache.
  const profile = getErrorCode(query.error) === 'not_found' ? undefined : query.currentData;
  return (
    <Screen>
      <StackHeader>
        {profile && <ShareLinkButton directory="collectors" id={collectorId} title={profile.displayName} />}
        {isOwn && (
          <IconButton
            icon="swap-horizontal"
            label="My trades"
            onPress={() => navigation.navigate('Trades')}
          />
        )}
        {isOwn && (
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        )}
        {!isOwn && profile && (
          <CollectorMenu
            collector={profile}
            actions={[
              {
                label: 'Offer a trade',
                icon: 'swap-horizontal',
                onPress: () => navigation.navigate('TradeOffer', { collectorId }),
              },
            ]}
          />
        )}
      </StackHeader>
      <QueryView
        query={{ ...query, currentData: profile }}
        subject="collector"
        skeleton={<ProfileSkeleton />}
      >
        {(loaded) => <ProfileContent profile={isOwn ? { ...loaded, ...ownProfile } : loaded} isOwn={isOwn} />}
      </QueryView>
    </Screen>
  );
}
