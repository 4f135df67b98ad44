// Chooses whether other collectors see my collection and wishlist, and says what else they see.
import { useState } from 'react';
import {
  useGetSharingSettingsQuery,
  useUpdateSharingSettingsMutation,
  type SharingSettings,
} from '../../api/generated';
import { ErrorNotice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { RowsSkeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';

function SharingSwitches({ savedSettings }: { savedSettings: SharingSettings }) {
  const [updateSettings, { error, isLoading }] = useUpdateSharingSettingsMutation();
  const [changes, setChanges] = useState<Partial<SharingSettings>>({});
  const settings = { ...savedSettings, ...changes };

  async function saveChange(change: Partial<SharingSettings>) {
    if (isLoading) return;
    setChanges({ ...changes, ...change });
    if ((await updateSettings({ body: change })).error) setChanges(changes);
  }

  return (
    <ScrollBody>
      <ErrorNotice error={error} />
      <RowGroup>
        <SwitchRow
          icon="albums-outline"
          label="Share my collection"
          caption="Shows on your profile and to followers, except pins that are hidden."
          value={settings.isCollectionShared}
          onChange={(isCollectionShared) => void saveChange({ isCollectionShared })}
        />
        <SwitchRow
          icon="star-outline"
          label="Share my wishlist"
          caption="Helps others offer what you’re after."
          value={settings.isWishlistShared}
          onChange={(isWishlistShared) => void saveChange({ isWishlistShared })}
        />
      </RowGroup>
      <RowGroup title="Always visible">
        <Text paddingVertical="$md">Your profile, public boards, pins for trade and listings.</Text>
      </RowGroup>
      <RowGroup title="Never visible">
        <Text paddingVertical="$md">
          Private boards, your notes, your collection’s value, your scans and your email address.
        </Text>
      </RowGroup>
      <Text variant="caption" secondary>
        A pin that goes on a private board is hidden until you choose to share it.
      </Text>
    </ScrollBody>
  );
}

export function SharingScreen() {
  return (
    <Screen>
      <StackHeader title="Sharing" />
      <QueryView query={useGetSharingSettingsQuery()} skeleton={<RowsSkeleton rowCount={2} />}>
        {(settings) => <SharingSwitches savedSettings={settings} />}
      </QueryView>
    </Screen>
  );
}
