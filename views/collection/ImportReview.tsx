// What a file holds, before anything is saved: its matched, ambiguous and unknown rows.
import { useMemo, useState } from 'react';
import { View, XStack, YStack } from 'tamagui';
import type { ImportBatch, ImportPreview, ListKind } from '../../api/generated';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Footer } from '../../components/Footer';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { PinImage } from '../../components/PinImage';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { formatCount } from '../../utils/format';
import { createImportBatches } from '../../utils/importBatches';
import { AmbiguousRow } from './AmbiguousRow';
import { useShareCsv } from './useShareCsv';

interface ImportReviewProps {
  preview: ImportPreview;
  kind: ListKind;
  onChangeKind: (kind: ListKind) => void;
  onImport: (batches: ImportBatch[]) => void;
}

const KIND_CHOICES = [
  { value: 'owned', label: 'Pins I own' },
  { value: 'wishlist', label: 'My wishlist' },
] as const;

function RowText({ rowNumber, label, caption }: { rowNumber: number; label: string; caption?: string }) {
  return (
    <YStack flex={1} paddingVertical="$sm">
      <Text weight="semibold" numberOfLines={2}>
        {label || 'No name'}
      </Text>
      <Text variant="caption" secondary>
        Row {rowNumber}
        {caption && ` · ${caption}`}
      </Text>
    </YStack>
  );
}

export function ImportReview({ preview, kind, onChangeKind, onImport }: ImportReviewProps) {
  const shareCsv = useShareCsv();
  const [section, setSection] = useState<'matched' | 'ambiguous' | 'unknown'>('matched');
  const [chosenPinIds, setChosenPinIds] = useState<Record<number, string | undefined>>({});
  const { matchedRows, ambiguousRows, pinsById } = useMemo(
    () => ({
      matchedRows: preview.rows.filter(({ candidateIds }) => candidateIds.length === 0),
      ambiguousRows: preview.rows.filter(({ candidateIds }) => candidateIds.length > 0),
      pinsById: new Map(preview.pins.map((pin) => [pin.id, pin])),
    }),
    [preview],
  );
  const readyRowCount = matchedRows.length + Object.values(chosenPinIds).filter(Boolean).length;
  const listProps = {
    keyExtractor: ({ rowNumber }: { rowNumber: number }) => String(rowNumber),
    empty: (
      <Text secondary centered padding="$xl">
        No rows here.
      </Text>
    ),
  };

  function startImport() {
    onImport(
      createImportBatches(
        kind,
        preview.rows.map((row) => ({ ...row, pinId: chosenPinIds[row.rowNumber] ?? row.pinId })),
      ),
    );
  }

  return (
    <>
      {kind !== 'boards' && (
        <View paddingHorizontal="$lg" paddingBottom="$sm">
          <ChoiceChips<ListKind>
            label="This file lists"
            choices={KIND_CHOICES}
            value={kind}
            onChange={onChangeKind}
          />
        </View>
      )}
      <Segments
        isStacked
        segments={[
          { value: 'matched', label: 'Matched', count: matchedRows.length },
          { value: 'ambiguous', label: 'Choose', count: ambiguousRows.length },
          { value: 'unknown', label: 'Unknown', count: preview.unknownRows.length },
        ]}
        value={section}
        onChange={setSection}
      />
      {section === 'matched' && (
        <List
          {...listProps}
          data={matchedRows}
          header={
            preview.ignoredHeaders.length > 0 && (
              <View paddingHorizontal="$lg" paddingVertical="$xs">
                <Notice
                  tone="muted"
                  message={`Columns that aren’t imported: ${preview.ignoredHeaders.join(', ')}`}
                />
              </View>
            )
          }
          renderItem={(row) => {
            const pin = pinsById.get(row.pinId ?? '');
            const captions = {
              owned: `Quantity ${row.copy.quantity}`,
              wishlist: undefined,
              boards: row.board?.name,
            };
            return (
              <XStack alignItems="center" gap="$md">
                <RowText {...row} caption={captions[kind]} />
                {pin && <PinImage pin={pin} isBare width="$touch" />}
              </XStack>
            );
          }}
        />
      )}
      {section === 'ambiguous' && (
        <List
          {...listProps}
          data={ambiguousRows}
          header={
            ambiguousRows.length > 0 && (
              <Text variant="caption" secondary paddingHorizontal="$lg" paddingTop="$xs">
                Tap the pin that each row means. A row without a choice is left out.
              </Text>
            )
          }
          renderItem={(row) => (
            <AmbiguousRow
              row={row}
              candidates={row.candidateIds.flatMap((pinId) => pinsById.get(pinId) ?? [])}
              chosenPinId={chosenPinIds[row.rowNumber]}
              onChoose={(pinId) => setChosenPinIds({ ...chosenPinIds, [row.rowNumber]: pinId })}
            />
          )}
        />
      )}
      {section === 'unknown' && (
        <List
          {...listProps}
          data={preview.unknownRows}
          renderItem={(row) => (
            <XStack>
              <RowText {...row} caption={row.problem} />
            </XStack>
          )}
        />
      )}
      <Footer>
        {section === 'unknown' && preview.unknownRows.length > 0 && (
          <Button
            compact
            variant="secondary"
            icon="share-outline"
            label="Save these rows as a file"
            onPress={() => void shareCsv(preview.unknownRowsFile)}
          />
        )}
        <Button
          label={`Import ${formatCount(readyRowCount, 'row')}`}
          disabled={readyRowCount === 0}
          onPress={startImport}
        />
      </Footer>
    </>
  );
}
