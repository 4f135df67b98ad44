// The other pins of a pin's set.
import { useNavigation } from '@react-navigation/native';
import { YStack } from 'tamagui';
import type { PinSetReference } from '../../api/generated';
import { CatalogPinTile } from '../../components/CatalogPinTile';
import { ScrollRow } from '../../components/ScrollRow';
import { SectionHeader } from '../../components/SectionHeader';
import { usePinTileWidth } from '../../hooks/usePinTileWidth';
import { createOpenGroupAction } from './GroupCard';
import { useSetPins } from './useSetPins';

const MAX_SHOWN_PIN_COUNT = 12;

export function RestOfSet({ set, pinId }: { set: PinSetReference; pinId: string }) {
  const navigation = useNavigation();
  const tileWidth = usePinTileWidth();
  const otherPins = useSetPins(set.id).currentData?.filter((pin) => pin.id !== pinId) ?? [];
  if (otherPins.length === 0) return null;
  return (
    <YStack>
      <SectionHeader
        isInset
        title={`More from ${set.name}`}
        action={{
          label: 'See set',
          onPress: () => navigation.dispatch(createOpenGroupAction('set', set.id)),
        }}
      />
      <ScrollRow>
        {otherPins.slice(0, MAX_SHOWN_PIN_COUNT).map((pin) => (
          <CatalogPinTile key={pin.id} pin={pin} width={tileWidth} />
        ))}
      </ScrollRow>
    </YStack>
  );
}
