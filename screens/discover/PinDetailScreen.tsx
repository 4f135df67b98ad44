// One catalog pin. A pin in the device's cache opens offline.
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, YStack } from 'tamagui';
import { useGetPinQuery } from '../../api/generated';
import { AuthenticityNote } from '../../components/AuthenticityNote';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ShareLinkButton } from '../../components/ShareLinkButton';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useHeroScroll } from '../../hooks/useHeroScroll';
import type { ScreenProps } from '../../navigation/types';
import { selectCachedPin } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { MarketValueCard } from '../../views/discover/MarketValueCard';
import { MyCopies } from '../../views/discover/MyCopies';
import { PinActionFooter } from '../../views/discover/PinActionFooter';
import { PinFacts } from '../../views/discover/PinFacts';
import { PinHero } from '../../views/discover/PinHero';
import { PinMarketRows } from '../../views/discover/PinMarketRows';
import { PinSkeleton } from '../../views/discover/PinSkeleton';
import { PinSummary } from '../../views/discover/PinSummary';
import { PinTraders } from '../../views/discover/PinTraders';
import { PrivatePinNotice } from '../../views/discover/PrivatePinNotice';
import { RestOfSet } from '../../views/discover/RestOfSet';

export function PinDetailScreen({ route }: ScreenProps<'PinDetail'>) {
  const { pinId } = route.params;
  const insets = useSafeAreaInsets();
  const query = useGetPinQuery({ pinId });
  const cachedPin = useAppSelector((state) => selectCachedPin(state, pinId));
  const currentData = query.currentData ?? cachedPin;
  const { isHeroHidden, onHeroLayout, onScroll } = useHeroScroll();
  const hasHero = currentData !== undefined;
  return (
    <Screen isFullBleed={hasHero}>
      <StackHeader isFloating={hasHero} scrolledTitle={isHeroHidden ? currentData?.name : undefined}>
        {currentData && <ShareLinkButton directory="pins" id={pinId} title={currentData.name} />}
      </StackHeader>
      <QueryView query={{ ...query, currentData }} subject="pin" skeleton={<PinSkeleton />}>
        {(pin) => (
          <>
            <ScrollBody isFullBleed onRefresh={query.refetch} onScroll={onScroll}>
              <View onLayout={onHeroLayout}>
                <PinHero pin={pin} />
              </View>
              <YStack gap="$md" paddingHorizontal="$lg">
                <PinSummary pin={pin} />
                <MarketValueCard value={pin.marketValue} />
                <PinMarketRows pinId={pin.id} />
                <MyCopies pinId={pin.id} />
                <PrivatePinNotice pin={pin} />
                <PinTraders pin={pin} />
                <AuthenticityNote />
                {pin.description && <Text marginVertical="$xs">{pin.description}</Text>}
                <PinFacts pin={pin} />
              </YStack>
              {pin.set && <RestOfSet set={pin.set} pinId={pin.id} />}
            </ScrollBody>
            <View
              position="absolute"
              top={0}
              left={0}
              right={0}
              height={insets.top}
              backgroundColor="$surfaceMuted"
            />
            <PinActionFooter pin={pin} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
