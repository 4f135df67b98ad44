// Suggests a pin that the catalog lacks, or a photo for a pin that has none.
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSuggestPinMutation } from '../../api/generated';
import { useUploadPhotoMutation } from '../../api/uploads';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Footer } from '../../components/Footer';
import { ErrorNotice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { PinDetailsFields } from '../../views/moderation/PinDetailsFields';
import { toPinDetails, toPinDetailsText } from '../../views/moderation/pinDetailsForm';
import { SuggestionPhotoField } from '../../views/moderation/SuggestionPhotoField';

export function SuggestPinScreen({ navigation, route: { params } }: ScreenProps<'SuggestPin'>) {
  const { name, pinId } = params;
  const { showToast } = useToast();
  const [photoUri, setPhotoUri] = useState(params.photoUri ?? null);
  const { control, handleSubmit, formState } = useForm({ defaultValues: toPinDetailsText({ name }) });
  const [uploadPhoto, upload] = useUploadPhotoMutation();
  const [suggestPin, suggestion] = useSuggestPinMutation();

  const sendSuggestion = handleSubmit(async (text) => {
    if (photoUri === null) return;
    const { data: photo } = await uploadPhoto({ uri: photoUri });
    if (!photo) return;
    const subject = pinId ? { pinId } : { details: toPinDetails(text) };
    const { error } = await suggestPin({ pinSuggestionInput: { photoUrl: photo.url, ...subject } });
    if (error) return;
    showToast({ message: 'Thank you! We’ll tell you when a moderator has looked at it.' });
    navigation.goBack();
  });

  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <PageTitle
          title={pinId ? 'Add a photo' : 'Suggest a pin'}
          subtitle={
            pinId
              ? `Help others find ${name} by scanning it.`
              : 'Tell us what you know, and a moderator adds it to the catalog.'
          }
        />
        <SuggestionPhotoField
          uri={photoUri}
          error={formState.isSubmitted && !photoUri ? 'Add a photo of the pin.' : undefined}
          onChange={setPhotoUri}
        />
        {!pinId && <PinDetailsFields control={control} />}
      </ScrollBody>
      <Footer>
        <ErrorNotice error={upload.error ?? suggestion.error} />
        <Button
          label="Send suggestion"
          isLoading={formState.isSubmitting}
          onPress={() => void sendSuggestion()}
        />
      </Footer>
      <DiscardGuard isActive={formState.isDirty && !formState.isSubmitting} />
    </Screen>
  );
}
