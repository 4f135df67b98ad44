// The pins and photos that the collector has suggested, and what became of them.
import { useMySuggestionPagesInfiniteQuery } from '../../api/moderationPages';
import { AccountScreen, useSkipForGuest } from '../../components/AccountScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import type { ScreenProps } from '../../navigation/types';
import { MySuggestionRow } from '../../views/moderation/MySuggestionRow';

const GUEST_STATE = {
  pin: 'rocket',
  material: 'navy',
  title: 'Help the catalog grow',
  message: 'Sign in to suggest a pin and see what became of it.',
} as const;

export function MySuggestionsScreen({ navigation }: ScreenProps<'MySuggestions'>) {
  const query = useMySuggestionPagesInfiniteQuery(undefined, {
    ...useSkipForGuest(),
    refetchOnMountOrArgChange: true,
  });
  const suggestPin = () => navigation.navigate('SuggestPin', {});
  return (
    <AccountScreen
      title="My suggestions"
      guestState={GUEST_STATE}
      headerButtons={<IconButton icon="add" label="Suggest a new pin" onPress={suggestPin} />}
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            pin="rocket"
            material="navy"
            title="Found a pin we lack?"
            message="Send a photo, and it joins the catalog for everyone."
          >
            <Button label="Suggest a pin" onPress={suggestPin} />
          </EmptyState>
        }
        renderItem={(suggestion) => <MySuggestionRow suggestion={suggestion} />}
      />
    </AccountScreen>
  );
}
