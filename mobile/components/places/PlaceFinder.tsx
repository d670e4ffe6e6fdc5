import type { Coordinates, Place } from '@kikicho/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PressableCard } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { FactGrid } from '@/components/ui/FactGrid';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { layout } from '@/constants/layout';
import { useServices } from '@/context/services';
import { useAction } from '@/hooks/useAction';
import { MapSheet } from './MapSheet';

// Native maps slow down with thousands of markers.
const MAX_MARKER_COUNT = 200;
// Few enough that the map stays zoomed in on the user's area.
const NEARBY_MARKER_COUNT = 5;

interface PlaceFinderProps<Item> {
  query: UseQueryResult<unknown>;
  places: Item[];
  userLocation?: Coordinates | null;
  emptyState: EmptyStateProps;
  renderSummary: (place: Item) => ReactNode;
  renderDetails: (place: Item) => ReactNode;
  /** The filters. */
  children: ReactNode;
}

/** The map, list and detail sheet that shops and bars share. */
export function PlaceFinder<Item extends Place>({
  query,
  places,
  userLocation = null,
  emptyState,
  renderSummary,
  renderDetails,
  children,
}: PlaceFinderProps<Item>) {
  const { t } = useTranslation();
  const [openDirections] = useAction(useServices().device.openDirections);
  const [selectedId, setSelectedId] = useState<string>();
  const shownPlaces = query.isSuccess ? places : [];
  const selectedPlace = shownPlaces.find((place) => place.id === selectedId);

  return (
    <MapSheet
      places={shownPlaces.slice(0, userLocation ? NEARBY_MARKER_COUNT : MAX_MARKER_COUNT)}
      userLocation={userLocation}
      onSelectPlace={setSelectedId}
    >
      <CardList
        data={shownPlaces}
        renderItem={({ item }) => (
          <PressableCard
            testID="place"
            onPress={() => setSelectedId(item.id)}
            style={layout.tightColumn}
          >
            <AppText variant="name">{item.name}</AppText>
            {renderSummary(item)}
          </PressableCard>
        )}
        ListHeaderComponent={<View style={layout.column}>{children}</View>}
        ListEmptyComponent={
          query.isSuccess ? <EmptyState {...emptyState} /> : <QueryFallback query={query} />
        }
      />
      {selectedPlace && (
        <Sheet title={selectedPlace.name} onClose={() => setSelectedId(undefined)}>
          <FactGrid facts={[{ label: t('places.address'), value: selectedPlace.address }]} />
          {renderDetails(selectedPlace)}
          <Button
            icon="navigate"
            label={t('places.directions')}
            onPress={() => openDirections(selectedPlace)}
          />
        </Sheet>
      )}
    </MapSheet>
  );
}
