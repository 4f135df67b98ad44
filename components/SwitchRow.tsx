// A row that turns one setting on or off. The whole row is the control.
import { Switch, View } from 'react-native';
import { useColor } from '../hooks/useColor';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'caption' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const trackColor = { true: useColor('$progress'), false: useColor('$border') };
  const thumbColor = useColor('$onScrim');
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isSelected={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch value={value} trackColor={trackColor} thumbColor={thumbColor} />
        </View>
      }
    />
  );
}
