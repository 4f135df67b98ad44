// The fields of a suggested pin, for the collector who suggests it and the moderator who corrects it.
import { useController, type Control } from 'react-hook-form';
import { LIMITS } from '../../api/generatedLimits';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormTextField } from '../../components/FormTextField';
import { listChoices } from '../../utils/collectionLabels';
import { EDITION_LABELS } from '../../utils/pinLabels';
import type { PinDetailsText } from './pinDetailsForm';

const DATE_HINT = 'A year, or a date like 2026-10-31';

export function PinDetailsFields({ control }: { control: Control<PinDetailsText> }) {
  const edition = useController({ control, name: 'editionType' }).field;
  const nameProps = { control, maxLength: LIMITS.catalogNameLength, autoCapitalize: 'words' } as const;
  return (
    <>
      <FormTextField
        {...nameProps}
        name="name"
        label="Name"
        rules={{ validate: (name) => name.trim() !== '' || 'Enter the pin’s name, or describe it.' }}
      />
      <FormTextField {...nameProps} name="setName" label="Set (optional)" />
      <FormTextField {...nameProps} name="seriesName" label="Series (optional)" />
      <FormTextField
        {...nameProps}
        name="characterNames"
        label="Characters (optional)"
        hint="Separate names with commas"
      />
      <FormTextField
        control={control}
        name="releaseDate"
        label="Released (optional)"
        hint={DATE_HINT}
        keyboardType="numbers-and-punctuation"
        rules={{ pattern: { value: new RegExp(LIMITS.releaseDatePattern), message: DATE_HINT } }}
      />
      <ChoiceChips
        label="Edition"
        choices={listChoices(EDITION_LABELS)}
        value={edition.value}
        onChange={edition.onChange}
      />
      {edition.value === 'limited' && (
        <FormTextField
          control={control}
          name="editionSize"
          label="Edition size (optional)"
          hint="Usually stamped on the back"
          keyboardType="number-pad"
          rules={{ pattern: { value: /^[1-9]\d{0,6}$/, message: 'Enter a whole number, like 1500.' } }}
        />
      )}
      <FormTextField {...nameProps} name="origin" label="Sold at (optional)" />
    </>
  );
}
