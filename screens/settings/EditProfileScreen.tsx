// Changes the collector's photo, name, handle, country and bio.
import type { Profile } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Footer } from '../../components/Footer';
import { FormTextField } from '../../components/FormTextField';
import { ErrorNotice } from '../../components/Notice';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { useToast } from '../../hooks/useToast';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/session';
import { useNavigation } from '@react-navigation/native';

function EditProfileForm({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { form, saveError, submitProfile } = useProfileForm(profile, () => {
    showToast({ message: 'Profile saved' });
    navigation.goBack();
  });
  const { isDirty, isSubmitting } = form.formState;
  return (
    <>
      <ScrollBody>
        <ProfileFields control={form.control} />
        <FormTextField
          control={form.control}
          name="bio"
          label="Bio"
          placeholder="What do you collect?"
          hint={`Up to ${LIMITS.bioLength} characters`}
          maxLength={LIMITS.bioLength}
          multiline
        />
      </ScrollBody>
      <Footer>
        <ErrorNotice error={saveError} />
        <Button label="Save" isLoading={isSubmitting} onPress={submitProfile} />
      </Footer>
      <DiscardGuard isActive={isDirty && !isSubmitting} />
    </>
  );
}

export function EditProfileScreen() {
  const profile = useAppSelector(selectProfile);
  return (
    <Screen>
      <StackHeader title="Edit profile" />
      {profile && <EditProfileForm profile={profile} />}
    </Screen>
  );
}
