// One choice in a picker. The selected one is a peach row with a check mark.
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function OptionRow(props: Omit<ListRowProps, 'trailing'>) {
  return (
    <ListRow
      role="radio"
      paddingHorizontal="$md"
      borderRadius="$field"
      backgroundColor={props.isSelected ? '$selected' : 'transparent'}
      trailing={props.isSelected ? <Icon name="checkmark" color="$onSelected" /> : null}
      {...props}
    />
  );
}
