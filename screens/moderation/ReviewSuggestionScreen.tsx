// A moderator compares a suggestion with its likely duplicates, corrects it, and approves or rejects it.
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { XStack } from 'tamagui';
import { useApproveSuggestionMutation, useRejectSuggestionMutation, type Pin } from '../../api/generated';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footer } from '../../components/Footer';
import { MediaImage } from '../../components/MediaImage';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRequestToast } from '../../hooks/useRequestToast';
import type { ScreenProps } from '../../navigation/types';
import { LikelyDuplicates } from '../../views/moderation/LikelyDuplicates';
import { PinDetailsFields } from '../../views/moderation/PinDetailsFields';
import { toPinDetails, toPinDetailsText } from '../../views/moderation/pinDetailsForm';

export function ReviewSuggestionScreen({ navigation, route }: ScreenProps<'ReviewSuggestion'>) {
  const { id: suggestionId, photoUrl, details, pin, collector } = route.params.suggestion;
  const { control, handleSubmit } = useForm({ defaultValues: toPinDetailsText(details ?? {}) });
  const [approveSuggestion, approval] = useApproveSuggestionMutation();
  const [rejectSuggestion, rejection] = useRejectSuggestionMutation();
  const reportRequest = useRequestToast();
  const confirmation = useDisclosure();
  const [duplicatePin, setDuplicatePin] = useState<Pin>();

  async function finishReview(request: { unwrap: () => Promise<unknown> }, message: string) {
    if (await reportRequest(request, { message })) navigation.goBack();
  }

  const approveWithDetails = handleSubmit((text) =>
    finishReview(
      approveSuggestion({ suggestionId, pinApproval: { details: details ? toPinDetails(text) : undefined } }),
      'Added to the catalog',
    ),
  );
  const confirmRejection = () =>
    void finishReview(
      rejectSuggestion({ suggestionId, pinRejection: { duplicatePinId: duplicatePin?.id } }),
      'Suggestion rejected',
    );

  function askToReject(duplicate?: Pin) {
    setDuplicatePin(duplicate);
    confirmation.open();
  }

  return (
    <Screen>
      <StackHeader title={details ? 'Suggested pin' : 'Suggested photo'} />
      <ScrollBody>
        <Touchable
          label="Zoom the photo"
          aspectRatio={1.5}
          overflow="hidden"
          borderRadius="$card"
          backgroundColor="$surfaceMuted"
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              title: 'Suggested photo',
              urls: [photoUrl],
              initialIndex: 0,
            })
          }
        >
          <MediaImage url={photoUrl} contentFit="contain" />
        </Touchable>
        <Text secondary>
          From {collector.displayName}
          {pin && `, for ${pin.name}`}
        </Text>
        <LikelyDuplicates suggestionId={suggestionId} onChoose={details ? askToReject : undefined} />
        {details && (
          <>
            <SectionHeader title="Details" />
            <PinDetailsFields control={control} />
          </>
        )}
      </ScrollBody>
      <Footer>
        <XStack gap="$sm">
          <Button
            flex={1}
            variant="outline"
            label="Reject"
            isLoading={rejection.isLoading}
            onPress={() => askToReject()}
          />
          <Button
            flex={1}
            label="Approve"
            isLoading={approval.isLoading}
            onPress={() => void approveWithDetails()}
          />
        </XStack>
      </Footer>
      <ConfirmSheet
        {...confirmation.sheetProps}
        title="Reject this suggestion?"
        message={`${duplicatePin ? `We’ll tell them it’s already in the catalog as ${duplicatePin.name}.` : 'It stays out of the catalog.'} This can’t be undone.`}
        confirmLabel="Reject suggestion"
        onConfirm={confirmRejection}
      />
    </Screen>
  );
}
