// The first profile. What is typed is saved on the device, so an interrupted setup resumes.
import { useNavigation } from '@react-navigation/native';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { View, XStack } from 'tamagui';
import type { CurrentUser, Profile } from '../../api/generated';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ErrorNotice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/signOut';
import { defineStoredValue } from '../../store/storedValue';
import { findCountry } from '../../utils/countries';
import { deriveHandle } from '../../utils/handles';

const storedDraft = defineStoredValue<{ userId: string; values: Profile } | null>('profileDraft', 1);

function createEmptyProfile(): Profile {
  const country = findCountry(getLocales()[0].regionCode)?.code ?? '';
  return { handle: '', displayName: '', avatarUrl: null, bio: '', country };
}

export function ProfileSetupForm({ user }: { user: CurrentUser }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { storage } = useServices();
  const [initialValues] = useState(() => {
    const draft = storedDraft.read(storage);
    return draft?.userId === user.id ? draft.values : createEmptyProfile();
  });
  const { form, saveError, submitProfile } = useProfileForm(initialValues, () =>
    storedDraft.write(storage, null),
  );

  useEffect(() => {
    let previousName = form.getValues('displayName');
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        // The photo is left out: its file is in a cache that the system may clear.
        storedDraft.write(storage, { userId: user.id, values: { ...values, avatarUrl: null } });
        if (values.displayName === previousName) return;
        // The handle follows the name until the collector edits it.
        const isHandleDerived = values.handle === deriveHandle(previousName);
        previousName = values.displayName;
        if (!isHandleDerived) return;
        form.setValue('handle', deriveHandle(values.displayName));
        form.clearErrors('handle');
      },
    });
  }, [form, storage, user.id]);

  return (
    <>
      <ScrollBody>
        <View paddingTop="$xl">
          <PageTitle title="Make it yours" subtitle="This is how other collectors will see you." />
        </View>
        <ProfileFields control={form.control} />
        <View>
          <Text variant="caption" secondary centered>
            By starting, you agree to our community rules.
          </Text>
          <XStack justifyContent="center" flexWrap="wrap" columnGap="$xl">
            <Button
              label="Read the rules"
              variant="link"
              onPress={() => navigation.navigate('CommunityRules')}
            />
            <Button label="Use another account" variant="link" onPress={() => dispatch(signOut())} />
          </XStack>
        </View>
      </ScrollBody>
      <Footer>
        <ErrorNotice error={saveError} />
        <Button label="Start collecting" isLoading={form.formState.isSubmitting} onPress={submitProfile} />
      </Footer>
    </>
  );
}
