// The trading map, over a list of the nearest spots or the details of the selected one.
import { useMemo, useRef, useState } from 'react';
import { View, YStack } from 'tamagui';
import type { LocationType } from '../../api/generated';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { RowsSkeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import type { ScreenProps } from '../../navigation/types';
import type { Region } from '../../utils/geography';
import { LocationDetails } from '../../views/map/LocationDetails';
import { LocationList } from '../../views/map/LocationList';
import { LocationMap } from '../../views/map/LocationMap';
import { LocationTypeChips } from '../../views/map/LocationTypeChips';
import { RESORTS, type Resort } from '../../views/map/resorts';
import { useTradingLocations } from '../../views/map/useTradingLocations';
import { useUserLocation } from '../../views/map/useUserLocation';

const NEARBY_SPAN_DEGREES = 0.03;
const SELECTED_SPAN_DEGREES = 0.008;
const RESORT_CHOICES = RESORTS.map((resort) => ({ value: resort, label: resort.name }));

export function TradingMapScreen({ navigation, route }: ScreenProps<'TradingMap'>) {
  const requireAccount = useRequireAccount();
  const isLargeText = useIsLargeText();
  const areaSheet = useDisclosure();
  const query = useTradingLocations();
  const userLocation = useUserLocation();
  const [type, setType] = useState<LocationType | null>(null);
  const [chosenResort, setChosenResort] = useState<Resort | null>(null);
  const [selectedId, setSelectedId] = useState(route.params?.locationId ?? null);
  const [zoomedRegion, setZoomedRegion] = useState<Region | null>(null);
  const visibleRegion = useRef<Region | null>(null);

  const { coordinate } = userLocation;
  const resort = chosenResort ?? (coordinate ? null : RESORTS[0]);
  const locations = useMemo(
    () => query.currentData?.filter((location) => type === null || location.type === type) ?? [],
    [query.currentData, type],
  );
  const selected = query.currentData?.find(({ id }) => id === selectedId);
  const areaRegion = useMemo<Region>(
    () => resort?.region ?? { ...(coordinate ?? RESORTS[0].region), spanDegrees: NEARBY_SPAN_DEGREES },
    [resort, coordinate],
  );
  const focusRegion = useMemo<Region>(() => {
    if (!selected) return zoomedRegion ?? areaRegion;
    const spanDegrees = Math.min(SELECTED_SPAN_DEGREES, zoomedRegion?.spanDegrees ?? Infinity);
    return { lat: selected.lat, lng: selected.lng, spanDegrees };
  }, [selected, zoomedRegion, areaRegion]);

  function zoomTo(region: Region) {
    setSelectedId(null);
    setZoomedRegion(region);
  }

  function chooseResort(nextResort: Resort | null) {
    setChosenResort(nextResort);
    setZoomedRegion(null);
  }

  function renderList() {
    if (query.currentData) {
      return (
        <LocationList
          key={`${resort?.name}:${type}`}
          locations={locations}
          center={areaRegion}
          userLocation={userLocation}
          onSelect={({ id }) => setSelectedId(id)}
          onRefresh={query.refetch}
        />
      );
    }
    if (!query.error || query.isFetching) return <RowsSkeleton />;
    // The space under the map is too short for ErrorState's picture.
    return (
      <View paddingHorizontal="$lg" paddingTop="$sm">
        <ErrorNotice error={query.error} onRetry={query.refetch} />
      </View>
    );
  }

  const suggestLocation = () =>
    requireAccount(() =>
      navigation.navigate('LocationForm', { region: visibleRegion.current ?? focusRegion }),
    );

  return (
    <Screen>
      <StackHeader title="Trading spots">
        <IconButton icon="add" label="Suggest a spot" onPress={suggestLocation} />
      </StackHeader>
      <View flex={isLargeText ? 2 : 4} position="relative" overflow="hidden" borderRadius="$sheet">
        <LocationMap
          locations={locations}
          selected={selected}
          focusRegion={focusRegion}
          userCoordinate={coordinate}
          onSelect={setSelectedId}
          onZoom={zoomTo}
          onRegionChange={(region) => (visibleRegion.current = region)}
        />
      </View>
      <YStack flex={5} paddingTop="$md" backgroundColor="$background">
        {selected ? (
          <LocationDetails location={selected} origin={coordinate} onClose={() => setSelectedId(null)} />
        ) : (
          <>
            <SectionHeader
              isInset
              title={resort ? `Around ${resort.name}` : 'Near me'}
              action={{ label: 'Change area', onPress: areaSheet.open }}
            />
            <LocationTypeChips value={type} onChange={setType} />
            {renderList()}
          </>
        )}
      </YStack>
      <OptionSheet<Resort | null>
        {...areaSheet.sheetProps}
        title="Jump to"
        choices={coordinate ? [{ value: null, label: 'Near me' }, ...RESORT_CHOICES] : RESORT_CHOICES}
        value={resort}
        onChange={chooseResort}
      />
    </Screen>
  );
}
