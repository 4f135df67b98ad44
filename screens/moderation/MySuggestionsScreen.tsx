// The pins and photos that the collector has suggested, and what became of them.
import { useMySuggestionPagesInfiniteQuery } from '../../api/moderationPages';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import type { ScreenProps } from '../../navigation/types';
import { MySuggestionRow } from '../../views/moderation/MySuggestionRow';

export function MySuggestionsScreen({ navigation }: ScreenProps<'MySuggestions'>) {
  const requireAccount = useRequireAccount();
  const suggestPin = () => requireAccount(() => navigation.navigate('SuggestPin', {}));
  return (
    <Screen>
      <StackHeader title="My suggestions">
        <IconButton icon="add" label="Suggest a new pin" onPress={suggestPin} />
      </StackHeader>
      <PagedList
        query={useMySuggestionPagesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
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
    </Screen>
  );
}
