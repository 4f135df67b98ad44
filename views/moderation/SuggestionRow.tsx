// A suggested pin in a list: its photo and name.
import type { PinSuggestion } from '../../api/generated';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Thumbnail } from '../../components/Thumbnail';

export function SuggestionRow({
  suggestion,
  ...rowProps
}: { suggestion: PinSuggestion } & Omit<ListRowProps, 'label'>) {
  const { photoUrl, details, pin } = suggestion;
  return (
    <ListRow
      label={details ? (pin ?? details).name : `Photo of ${pin?.name}`}
      leading={<Thumbnail url={photoUrl} />}
      {...rowProps}
    />
  );
}
