// Chooses which categories are pushed to the collector's phones.
import { useState } from 'react';
import {
  useGetNotificationPreferencesQuery,
  useSaveNotificationPreferencesMutation,
  type NotificationCategory,
} from '../../api/generated';
import { ErrorNotice } from '../../components/Notice';
import { PushPrompt } from '../../components/PushPrompt';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { RowsSkeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { NOTIFICATION_CATEGORIES } from '../../utils/notificationLabels';

const CATEGORY_NAMES = Object.keys(NOTIFICATION_CATEGORIES) as NotificationCategory[];

function CategorySwitches({ savedCategories }: { savedCategories: NotificationCategory[] }) {
  const [savePreferences, { error }] = useSaveNotificationPreferencesMutation();
  // The switches move at once, and fall back to what the server has when a save fails.
  const [chosenCategories, setChosenCategories] = useState<NotificationCategory[] | null>(null);
  const mutedCategories = chosenCategories ?? savedCategories;

  async function setIsPushed(category: NotificationCategory, isPushed: boolean) {
    const nextCategories = isPushed
      ? mutedCategories.filter((muted) => muted !== category)
      : [...mutedCategories, category];
    setChosenCategories(nextCategories);
    const result = await savePreferences({ notificationPreferences: { mutedCategories: nextCategories } });
    if (result.error) setChosenCategories(null);
  }

  return (
    <ScrollBody>
      <PushPrompt showsWhenDenied message="Allow notifications to get these on this phone." />
      <ErrorNotice error={error} />
      <RowGroup>
        {CATEGORY_NAMES.map((category) => (
          <SwitchRow
            key={category}
            {...NOTIFICATION_CATEGORIES[category]}
            value={!mutedCategories.includes(category)}
            onChange={(isPushed) => void setIsPushed(category, isPushed)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" secondary>
        Whatever you turn off still appears in Activity.
      </Text>
    </ScrollBody>
  );
}

export function NotificationSettingsScreen() {
  return (
    <Screen>
      <StackHeader title="Notifications" />
      <QueryView query={useGetNotificationPreferencesQuery()} skeleton={<RowsSkeleton />}>
        {({ mutedCategories }) => <CategorySwitches savedCategories={mutedCategories} />}
      </QueryView>
    </Screen>
  );
}
