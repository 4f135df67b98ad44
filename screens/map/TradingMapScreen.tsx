// The trading map, over a list of the nearest spots or the details of the selected one.
import { useMemo, useRef, useState } from 'react';
import { useThemeName, View, YStack } from 'tamagui';
import type { LocationType, TradingLocation } from '../../api/generated';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { RowsSkeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import type { Region } from '../../utils/geography';
import { LocationDetails } from '../../views/map/LocationDetails';
import { LocationList } from '../../views/map/LocationList';
import { LocationMarker } from '../../views/map/LocationMarker';
import { LocationTypeChips } from '../../views/map/LocationTypeChips';
import { RESORTS, type Resort } from '../../views/map/resorts';
import { useTradingLocations } from '../../views/map/useTradingLocations';
import { useUserLocation } from '../../views/map/useUserLocation';

const NEARBY_SPAN_DEGREES = 0.03;
const SELECTED_SPAN_DEGREES = 0.008;
const RESORT_CHOICES = RESORTS.map((resort) => ({ value: resort, label: resort.name }));

export function TradingMapScreen({ navigation, route }: ScreenProps<'TradingMap'>) {
  const { Map } = useServices();
  const themeName = useThemeName();
  const requireAccount = useRequireAccount();
  const areaSheet = useDisclosure();
  const query = useTradingLocations();
  const userLocation = useUserLocation();
  const [type, setType] = useState<LocationType | null>(null);
  const [chosenResort, setChosenResort] = useState<Resort | null>(null);
  const [selectedId, setSelectedId] = useState(route.params?.locationId ?? null);
  const visibleRegion = useRef<Region | null>(null);

  const { coordinate } = userLocation;
  const resort = chosenResort ?? (coordinate ? null : RESORTS[0]);
  const locations = query.currentData?.filter((location) => type === null || location.type === type) ?? [];
  const selected = query.currentData?.find(({ id }) => id === selectedId);
  const focusRegion = useMemo<Region>(() => {
    if (selected) return { lat: selected.lat, lng: selected.lng, spanDegrees: SELECTED_SPAN_DEGREES };
    return resort?.region ?? { ...(coordinate ?? RESORTS[0].region), spanDegrees: NEARBY_SPAN_DEGREES };
  }, [selected, resort, coordinate]);

  function createMarker({ id, name, lat, lng, type: markerType }: TradingLocation) {
    const isSelected = id === selectedId;
    return {
      id,
      lat,
      lng,
      label: name,
      isSelected,
      content: <LocationMarker type={markerType} isSelected={isSelected} />,
    };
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
      <View flex={4} position="relative" overflow="hidden" borderRadius="$sheet">
        <Map
          focusRegion={focusRegion}
          markers={locations.map(createMarker)}
          userCoordinate={coordinate}
          themeName={themeName}
          onSelectMarker={setSelectedId}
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
            <QueryView query={query} skeleton={<RowsSkeleton />}>
              {() => (
                <LocationList
                  key={`${resort?.name}:${type}`}
                  locations={locations}
                  center={focusRegion}
                  userLocation={userLocation}
                  onSelect={({ id }) => setSelectedId(id)}
                  onRefresh={query.refetch}
                />
              )}
            </QueryView>
          </>
        )}
      </YStack>
      <OptionSheet<Resort | null>
        {...areaSheet.sheetProps}
        title="Jump to"
        choices={coordinate ? [{ value: null, label: 'Near me' }, ...RESORT_CHOICES] : RESORT_CHOICES}
        value={resort}
        onChange={setChosenResort}
      />
    </Screen>
  );
}
