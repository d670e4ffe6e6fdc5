import type { Coordinates } from '@kikicho/domain';
import japanMap from '@svg-maps/japan';
import { colors } from '@/constants/theme';
import type { PlaceMapProps } from '@/services/device/adapters';
import { fitMapRegion } from '@/services/device/map-region';

// The outline is a Mercator projection. These place its top left corner and set its scale.
const ORIGIN = { lng: 123.66, lat: 45.52 };
const UNITS_PER_RADIAN = 1130.6;
const SEA_COLOR = '#C9DAE3';
const PIN_PATH = 'M0 0C-2-5-8-9-8-15A8 8 0 1 1 8-15C8-9 2-5 0 0Z';
const MARKER_UNITS_PER_VIEW = 360;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
const getMercatorY = (lat: number) => Math.asinh(Math.tan(toRadians(lat)));

function projectPoint({ lat, lng }: Coordinates) {
  return {
    x: UNITS_PER_RADIAN * toRadians(lng - ORIGIN.lng),
    y: UNITS_PER_RADIAN * (getMercatorY(ORIGIN.lat) - getMercatorY(lat)),
  };
}

/** Pins on an outline of Japan. It loads no map tiles. */
export function BrowserPlaceMap({ places, userLocation, onSelectPlace }: PlaceMapProps) {
  const region = fitMapRegion(places);
  const center = projectPoint({ lat: region.latitude, lng: region.longitude });
  const viewSize =
    UNITS_PER_RADIAN *
    toRadians(
      Math.max(region.longitudeDelta, region.latitudeDelta / Math.cos(toRadians(region.latitude))),
    );

  function getMarkerTransform(point: Coordinates): string {
    const { x, y } = projectPoint(point);
    return `translate(${x} ${y}) scale(${viewSize / MARKER_UNITS_PER_VIEW})`;
  }

  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${center.x - viewSize / 2} ${center.y - viewSize / 2} ${viewSize} ${viewSize}`}
      style={{ background: SEA_COLOR }}
    >
      {japanMap.locations.map(({ id, path }: { id: string; path: string }) => (
        <path
          key={id}
          d={path}
          fill={colors.input}
          stroke={colors.border}
          vectorEffect="non-scaling-stroke"
        />
      ))}
      {places.map((place) => (
        <g
          key={place.id}
          transform={getMarkerTransform(place)}
          cursor="pointer"
          onClick={() => onSelectPlace(place.id)}
        >
          <path d={PIN_PATH} fill={colors.accent} stroke={colors.input} />
          <circle cy={-15} r={3} fill={colors.input} />
        </g>
      ))}
      {userLocation && (
        <circle
          transform={getMarkerTransform(userLocation)}
          r={6}
          fill={colors.amber}
          stroke={colors.input}
        />
      )}
    </svg>
  );
}
