// The state of the profile form, shared by Profile setup and Edit profile: its values, the photo upload and saving.
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ERROR_MESSAGES } from '../../api/errorMessages';
import { getErrorCode } from '../../api/errors';
import { useSaveProfileMutation, type Profile } from '../../api/generated';
import { useUploadPhotoMutation } from '../../api/uploads';
import { normalizeHandle } from '../../utils/handles';

/** `avatarUrl` is a local URI from the time a photo is chosen until it is uploaded. */
export function useProfileForm(defaultValues: Profile, onSaved?: () => void) {
  const form = useForm<Profile>({ defaultValues, mode: 'onTouched' });
  const [uploadPhoto] = useUploadPhotoMutation();
  const [saveProfile] = useSaveProfileMutation();
  const [saveError, setSaveError] = useState<unknown>();

  async function uploadAvatar(avatarUrl: string | null): Promise<string | null> {
    if (avatarUrl === null || avatarUrl.startsWith('/')) return avatarUrl;
    const { url } = await uploadPhoto({ uri: avatarUrl }).unwrap();
    form.setValue('avatarUrl', url);
    return url;
  }

  const submitProfile = form.handleSubmit(async (values) => {
    setSaveError(undefined);
    try {
      const avatarUrl = await uploadAvatar(values.avatarUrl);
      await saveProfile({
        profileInput: { ...values, avatarUrl, handle: normalizeHandle(values.handle) },
      }).unwrap();
      onSaved?.();
    } catch (error) {
      if (getErrorCode(error) === 'handle_taken')
        form.setError('handle', { message: ERROR_MESSAGES.handle_taken });
      else setSaveError(error);
    }
  });

  return { form, saveError, submitProfile: () => void submitProfile() };
}
