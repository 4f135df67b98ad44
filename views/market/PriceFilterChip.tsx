// The chip and sheet that filter listings by a price range.
import { useForm } from 'react-hook-form';
import { View, XStack } from 'tamagui';
import { LIMITS } from '../../api/generatedLimits';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { MarketFilters } from '../../store/preferences';
import { formatPrice } from '../../utils/format';
import { formatPriceInput, parsePriceInput } from '../../utils/priceInput';
import { PriceField } from './PriceField';

type PriceRange = Pick<MarketFilters, 'minPriceCents' | 'maxPriceCents'>;

interface PriceFilterProps {
  range: PriceRange;
  currency: string;
  onChange: (range: PriceRange) => void;
}

function describeRange({ minPriceCents, maxPriceCents }: PriceRange, currency: string): string | null {
  const [low, high] = [minPriceCents, maxPriceCents].map((cents) =>
    cents === undefined ? null : formatPrice(cents, currency),
  );
  if (low && high) return `${low} – ${high}`;
  return (low && `From ${low}`) ?? (high && `Up to ${high}`) ?? null;
}

function PriceRangeForm({ range, currency, onChange }: PriceFilterProps) {
  const { control, handleSubmit } = useForm({
    defaultValues: {
      low: formatPriceInput(range.minPriceCents),
      high: formatPriceInput(range.maxPriceCents),
    },
  });
  const submitRange = handleSubmit((values) => {
    const [low, high] = [values.low, values.high].map((text) => parsePriceInput(text) ?? undefined);
    const isReversed = low !== undefined && high !== undefined && low > high;
    onChange({ minPriceCents: isReversed ? high : low, maxPriceCents: isReversed ? low : high });
  });
  const fieldProps = { control, currency, maxCents: LIMITS.priceCents, isOptional: true };
  return (
    <SheetContent
      title="Price"
      trailing={
        <Button
          label="Clear"
          variant="link"
          onPress={() => onChange({ minPriceCents: undefined, maxPriceCents: undefined })}
        />
      }
      footer={<Button label="Show listings" onPress={() => void submitRange()} />}
    >
      <XStack gap="$md">
        <View flex={1}>
          <PriceField {...fieldProps} name="low" label="Lowest" />
        </View>
        <View flex={1}>
          <PriceField {...fieldProps} name="high" label="Highest" />
        </View>
      </XStack>
    </SheetContent>
  );
}

export function PriceFilterChip({ range, currency, onChange }: PriceFilterProps) {
  const sheet = useDisclosure();
  const description = describeRange(range, currency);
  function applyRange(nextRange: PriceRange) {
    sheet.sheetProps.onClose();
    onChange(nextRange);
  }
  return (
    <>
      <Chip
        label={description ?? 'Price'}
        opensSheet
        isSelected={description !== null}
        onPress={sheet.open}
      />
      <Sheet {...sheet.sheetProps}>
        <PriceRangeForm range={range} currency={currency} onChange={applyRange} />
      </Sheet>
    </>
  );
}
