// Chooses between the system's theme, light and dark.
import type { Choice } from '../../components/ChoiceChips';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences, updatePreferences, type Appearance } from '../../store/preferences';

const CHOICES: Choice<Appearance>[] = [
  { value: 'system', label: 'Automatic', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function AppearanceRow() {
  const dispatch = useAppDispatch();
  const sheet = useDisclosure();
  const { appearance } = useAppSelector(selectPreferences);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        label="Appearance"
        value={CHOICES.find(({ value }) => value === appearance)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title="Appearance"
        choices={CHOICES}
        value={appearance}
        onChange={(value) => dispatch(updatePreferences({ appearance: value }))}
      />
    </>
  );
}
