// The way into and out of Lanyard for a collection: import a CSV file, or export one.
import { View } from 'tamagui';
import { AccountScreen } from '../../components/AccountScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { ExportRow } from '../../views/collection/ExportRow';

const GUEST_STATE = {
  pin: 'castle',
  title: 'Bring your spreadsheet',
  message: 'Sign in to import a collection from a CSV file, or to export yours.',
} as const;

export function SpreadsheetsScreen({ navigation }: ScreenProps<'Spreadsheets'>) {
  const { files } = useServices();
  const chooseFile = () =>
    void files
      .pickSpreadsheet()
      .then((file) => file && navigation.navigate('Import', { uri: file.uri, name: file.name }));
  return (
    <AccountScreen title="Import and export" guestState={GUEST_STATE}>
      <ScrollBody isFullBleed>
        <EmptyState
          icon="document-text-outline"
          pin="castle"
          title="Bring your spreadsheet"
          message="Any CSV file with a Name or Catalog number column works. You see the matches before anything is saved."
        >
          <Button label="Choose a file" icon="download-outline" onPress={chooseFile} />
        </EmptyState>
        <View paddingHorizontal="$lg">
          <RowGroup title="Export as CSV, always free">
            <ExportRow
              kind="owned"
              icon="grid-outline"
              label="Owned"
              caption="With quantities, conditions and notes"
            />
            <ExportRow kind="wishlist" icon="star-outline" label="Wishlist" caption="With priorities" />
            <ExportRow
              kind="boards"
              icon="albums-outline"
              label="Boards"
              caption="With their pins in order"
            />
          </RowGroup>
        </View>
      </ScrollBody>
    </AccountScreen>
  );
}
