// A profile's buttons: Follow and Message for a visitor; editing and what is shared for its owner.
import { useNavigation } from '@react-navigation/native';
import { XStack } from 'tamagui';
import type { CollectorProfile } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { useStartConversation } from '../../hooks/useStartConversation';
import { FollowButton } from './FollowButton';

export function VisitorActions({ profile, disabled }: { profile: CollectorProfile; disabled: boolean }) {
  const { startConversation, isStarting } = useStartConversation();
  return (
    <XStack gap="$sm">
      <FollowButton collector={profile} flex={1} disabled={disabled} />
      <Button
        label="Message"
        variant="secondary"
        compact
        flex={1}
        disabled={disabled}
        isLoading={isStarting}
        onPress={() => startConversation(profile.id)}
      />
    </XStack>
  );
}

function describeSharing({ isCollectionShared, isWishlistShared }: CollectorProfile): string {
  if (isCollectionShared === isWishlistShared) {
    return `Your collection and wishlist are ${isCollectionShared ? 'shared' : 'private'}.`;
  }
  return isCollectionShared
    ? 'Your collection is shared. Your wishlist is private.'
    : 'Your wishlist is shared. Your collection is private.';
}

export function OwnerActions({ profile, onPreview }: { profile: CollectorProfile; onPreview: () => void }) {
  const navigation = useNavigation();
  return (
    <>
      <ButtonRow>
        <Button
          label="Edit profile"
          compact
          flexGrow={1}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button label="View as others" variant="secondary" compact flexGrow={1} onPress={onPreview} />
      </ButtonRow>
      <Notice
        tone="muted"
        icon={profile.isCollectionShared ? 'earth-outline' : 'lock-closed-outline'}
        message={describeSharing(profile)}
        action={{ label: 'Change', onPress: () => navigation.navigate('Sharing') }}
      />
    </>
  );
}
