import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { SliderTrack } from './SliderTrack';

const STAR_INDEXES = [0, 1, 2, 3, 4];
const STAR_UNITS = 24;
const HALF_STAR_PATH = 'M12 1.8 8.8 8.6 1.5 9.6 6.9 14.7 5.5 22 12 18.4';
const FULL_STAR_PATH = `${HALF_STAR_PATH} 18.5 22 17.1 14.7 22.5 9.6 15.2 8.6Z`;

interface StarsProps {
  rating: number;
  size?: number;
  /** The width of each star's cell, relative to `size`. */
  pitch?: number;
}

export function Stars({ rating, size = 17, pitch = 1.15 }: StarsProps) {
  const { t } = useTranslation();
  const cellUnits = STAR_UNITS * pitch;
  return (
    <View accessible role="img" aria-label={t('tasting.ratingValue', { rating })}>
      <Svg
        width={size * pitch * STAR_INDEXES.length}
        height={size}
        viewBox={`${(STAR_UNITS - cellUnits) / 2} 0 ${cellUnits * STAR_INDEXES.length} ${STAR_UNITS}`}
      >
        {STAR_INDEXES.map((index) => (
          <G key={index} transform={`translate(${index * cellUnits} 0)`}>
            {rating > index && (
              <Path d={rating >= index + 1 ? FULL_STAR_PATH : HALF_STAR_PATH} fill={colors.amber} />
            )}
            <Path
              d={FULL_STAR_PATH}
              fill="none"
              stroke={colors.amberOutline}
              strokeWidth={1.2}
              strokeLinejoin="round"
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

export function StarInput({
  rating,
  onChange,
}: {
  rating: number;
  onChange: (rating: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <SliderTrack
      label={t('tasting.rating')}
      value={rating}
      step={0.5}
      max={5}
      onChange={onChange}
      style={styles.input}
    >
      <Stars rating={rating} size={30} pitch={1.42} />
    </SliderTrack>
  );
}

const styles = StyleSheet.create({ input: { alignSelf: 'flex-start' } });
