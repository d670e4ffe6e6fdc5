import type { Coordinates } from '@kikicho/domain';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import type { PlaceMapProps } from '@/services/device/adapters';
import { fitMapRegion } from '@/services/device/map-region';

const GRID_LINE = `${colors.border} 1px, transparent 0) center / 32px 32px`;
const GRID_BACKGROUND = `linear-gradient(${GRID_LINE}, linear-gradient(90deg, ${GRID_LINE}, ${colors.panel}`;

/** Pins at their relative positions on a grid. It loads no map tiles. */
export function BrowserPlaceMap({ places, userLocation, onSelectPlace }: PlaceMapProps) {
  const region = fitMapRegion(places);
  const getPinStyle = ({ lat, lng }: Coordinates) =>
    ({
      position: 'absolute',
      left: `${50 + (100 * (lng - region.longitude)) / region.longitudeDelta}%`,
      top: `${50 - (100 * (lat - region.latitude)) / region.latitudeDelta}%`,
      translate: '-50% -100%',
      cursor: 'pointer',
    }) as const;

  return (
    <div
      style={{ position: 'absolute', inset: 0, overflow: 'hidden', background: GRID_BACKGROUND }}
    >
      {places.map((place) => (
        <div
          key={place.id}
          title={place.name}
          style={getPinStyle(place)}
          onClick={() => onSelectPlace(place.id)}
        >
          <Icon name="location" size="lg" />
        </div>
      ))}
      {userLocation && (
        <div style={getPinStyle(userLocation)}>
          <Icon name="radio-button-on" color="amberOutline" />
        </div>
      )}
    </div>
  );
}
