import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { colors } from '@/constants/theme';
import type { PlaceMapProps } from '../adapters';
import { fitMapRegion } from '../map-region';

export function NativePlaceMap({ places, userLocation, onSelectPlace }: PlaceMapProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = fitMapRegion(places);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // A controlled `region` prop would undo the user's panning on every render.
  useEffect(() => {
    if (isReady)
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      onMapReady={() => setIsReady(true)}
      showsUserLocation={userLocation !== null}
      toolbarEnabled={false}
    >
      {places.map((place) => (
        <Marker
          key={place.id}
          accessibilityLabel={place.name}
          coordinate={{ latitude: place.lat, longitude: place.lng }}
          pinColor={colors.accent}
          onPress={() => onSelectPlace(place.id)}
        />
      ))}
    </MapView>
  );
}
