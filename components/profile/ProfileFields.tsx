// The fields that Profile setup and Edit profile share.
import { useController, useWatch, type Control } from 'react-hook-form';
import type { Profile } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { CountryField } from '../CountryField';
import { FormTextField } from '../FormTextField';
import { AvatarField } from './AvatarField';
import { HandleField } from './HandleField';

export function ProfileFields({ control }: { control: Control<Profile> }) {
  const displayName = useWatch({ control, name: 'displayName' });
  const avatar = useController({ control, name: 'avatarUrl' });
  const country = useController({ control, name: 'country', rules: { required: 'Choose your country.' } });
  return (
    <>
      <AvatarField displayName={displayName} value={avatar.field.value} onChange={avatar.field.onChange} />
      <FormTextField
        control={control}
        name="displayName"
        rules={{ validate: (name) => name.trim() !== '' || 'Enter the name that others will see.' }}
        label="Display name"
        maxLength={LIMITS.displayNameLength}
        autoComplete="name"
        autoCapitalize="words"
      />
      <HandleField control={control} />
      <CountryField
        value={country.field.value || null}
        onChange={country.field.onChange}
        error={country.fieldState.error?.message}
      />
    </>
  );
}
