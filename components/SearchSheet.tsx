// A tall picker sheet with search on top. The caller renders the list for the typed text.
import { useState, type ReactNode } from 'react';
import { View } from 'tamagui';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetContent';

interface SearchContentProps {
  title: string;
  searchLabel: string;
  /** A control beside the title, such as Clear. */
  trailing?: ReactNode;
  renderResults: (query: string) => ReactNode;
}

function SearchContent({ title, searchLabel, trailing, renderResults }: SearchContentProps) {
  const [query, setQuery] = useState('');
  return (
    <>
      <SheetHeader title={title} trailing={trailing} />
      <View paddingHorizontal="$lg" paddingBottom="$sm">
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <View flex={1}>{renderResults(query.trim())}</View>
    </>
  );
}

export function SearchSheet({
  isOpen,
  onClose,
  ...contentProps
}: SearchContentProps & { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} isTall>
      <SearchContent {...contentProps} />
    </Sheet>
  );
}
