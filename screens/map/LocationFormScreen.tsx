// Suggests a trading spot or, for a moderator, edits one.
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  useSuggestLocationMutation,
  useUpdateLocationMutation,
  type LocationInput,
} from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Footer } from '../../components/Footer';
import { FormTextField } from '../../components/FormTextField';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import type { Coordinate } from '../../utils/geography';
import { LOCATION_TYPE_NAMES, LOCATION_TYPES } from '../../utils/locationLabels';
import { MarkerPlacement } from '../../views/map/MarkerPlacement';

type LocationText = Omit<LocationInput, 'lat' | 'lng'>;

const PLACEMENT_SPAN_DEGREES = 0.006;
const EMPTY_TEXT: LocationText = { name: '', type: 'store', hoursNote: '', pinsNote: '' };
const TYPE_CHOICES = LOCATION_TYPE_NAMES.map((value) => ({ value, label: LOCATION_TYPES[value].label }));

export function LocationFormScreen({ navigation, route: { params } }: ScreenProps<'LocationForm'>) {
  const location = 'location' in params ? params.location : undefined;
  const { showToast } = useToast();
  const [initialRegion] = useState(() =>
    'region' in params ? params.region : { ...params.location, spanDegrees: PLACEMENT_SPAN_DEGREES },
  );
  const [coordinate, setCoordinate] = useState<Coordinate>(initialRegion);
  const { control, handleSubmit, formState } = useForm<LocationText>({
    defaultValues: location ?? EMPTY_TEXT,
  });
  const typeField = useController({ control, name: 'type' }).field;
  const [suggestLocation, suggestion] = useSuggestLocationMutation();
  const [updateLocation, update] = useUpdateLocationMutation();

  const saveLocation = handleSubmit(async (text) => {
    const locationInput = { ...text, lat: coordinate.lat, lng: coordinate.lng };
    const { error } = await (location
      ? updateLocation({ locationId: location.id, locationInput })
      : suggestLocation({ locationInput }));
    if (error) return;
    showToast({ message: location ? 'Spot saved' : 'Thank you! Others will see it once it’s approved.' });
    navigation.goBack();
  });

  return (
    <Screen>
      <StackHeader title={location ? 'Edit spot' : 'Suggest a spot'} />
      <MarkerPlacement initialRegion={initialRegion} type={typeField.value} onChange={setCoordinate} />
      <ScrollBody>
        <FormTextField
          control={control}
          name="name"
          rules={{ validate: (name) => name.trim() !== '' || 'Enter the name of the spot.' }}
          label="Name"
          maxLength={LIMITS.locationNameLength}
          autoCapitalize="words"
        />
        <ChoiceChips
          label="Type"
          choices={TYPE_CHOICES}
          value={typeField.value}
          onChange={typeField.onChange}
        />
        <FormTextField
          control={control}
          name="hoursNote"
          label="Trading hours"
          placeholder="Daily until 6 pm"
          multiline
          maxLength={LIMITS.locationNoteLength}
        />
        <FormTextField
          control={control}
          name="pinsNote"
          label="Pins traded"
          placeholder="A board by the till"
          multiline
          maxLength={LIMITS.locationNoteLength}
        />
      </ScrollBody>
      <Footer>
        <ErrorNotice error={suggestion.error ?? update.error} />
        <Button
          label={location ? 'Save' : 'Send suggestion'}
          isLoading={formState.isSubmitting}
          onPress={() => void saveLocation()}
        />
      </Footer>
      <DiscardGuard isActive={formState.isDirty && !formState.isSubmitting} />
    </Screen>
  );
}
