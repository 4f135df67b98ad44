// The empty states that several parts of the collection share.
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function BrowseCatalogButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Browse the catalog"
      variant="secondary"
      onPress={() => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true })}
    />
  );
}

export function NoPinsState() {
  const navigation = useNavigation();
  return (
    <EmptyState title="Your board is waiting" message="Scan or browse to add your first pin.">
      <Button
        label="Scan a pin"
        icon="scan-outline"
        onPress={() => navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true })}
      />
      <BrowseCatalogButton />
      <Button
        label="Import a spreadsheet"
        variant="link"
        onPress={() => navigation.navigate('Spreadsheets')}
      />
    </EmptyState>
  );
}
