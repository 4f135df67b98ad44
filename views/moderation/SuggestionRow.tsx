// A suggested pin in a list: its photo and name.
import { View } from 'tamagui';
import type { PinSuggestion } from '../../api/generated';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { MediaImage } from '../../components/MediaImage';

export function SuggestionRow({ suggestion, ...rowProps }: { suggestion: PinSuggestion } & Omit<ListRowProps, 'label'>) {
  const { photoUrl, details, pin } = suggestion;
  return (
    <ListRow
      label={details ? (pin ?? details).name : `Photo of ${pin?.name}`}
      leading={
        <View width="$thumbnail" height="$thumbnail" overflow="hidden" borderRadius="$field" backgroundColor="$surfaceMuted">
          <MediaImage url={photoUrl} />
        </View>
      }
      {...rowProps}
    />
  );
}
