import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';

const THUMB_SIZE = 20;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Shows that the bar can be dragged. */
  hasThumb?: boolean;
}

export function ProgressBar({ fraction, hasThumb = false }: ProgressBarProps) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]}>
        {hasThumb && <View style={styles.thumb} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: {
    height: '100%',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    right: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 4,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
});
