// The catalog pins that the matcher finds for a suggestion's photo.
import { XStack, YStack } from 'tamagui';
import { useListLikelyDuplicatesQuery, type Pin } from '../../api/generated';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { PinImage } from '../../components/PinImage';
import { SectionHeader } from '../../components/SectionHeader';
import { RowsSkeleton } from '../../components/Skeleton';
import { useOpenPin } from '../../hooks/useOpenPin';
import { joinDetails } from '../../utils/format';
import { formatScore } from '../../utils/matchConfidence';

export function LikelyDuplicates({
  suggestionId,
  onChoose,
}: {
  suggestionId: string;
  onChoose?: (pin: Pin) => void;
}) {
  const openPin = useOpenPin();
  const { data, error, isLoading, refetch } = useListLikelyDuplicatesQuery({ suggestionId });
  return (
    <YStack>
      <SectionHeader title="Likely duplicates" />
      {isLoading && <RowsSkeleton rowCount={1} />}
      <ErrorNotice error={error} onRetry={refetch} />
      {data?.items.length === 0 && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message="No catalog pin looks like this photo."
        />
      )}
      {data?.items.map(({ pin, score }) => (
        <XStack key={pin.id} alignItems="center" gap="$sm">
          <ListRow
            flex={1}
            label={pin.name}
            caption={joinDetails(`${formatScore(score)} alike`, pin.set?.name)}
            leading={<PinImage pin={pin} width="$thumbnail" borderRadius="$field" />}
            trailing={null}
            onPress={() => openPin(pin)}
          />
          {onChoose && (
            <Button
              compact
              variant="outline"
              label="Same pin"
              accessibilityLabel={`Reject as a duplicate of ${pin.name}`}
              onPress={() => onChoose(pin)}
            />
          )}
        </XStack>
      ))}
    </YStack>
  );
}
