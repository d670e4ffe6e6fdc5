import Svg, { Circle } from 'react-native-svg';
import { colors } from '@/constants/theme';

/** The two rings at the bottom of a sake taster's cup. */
export function AppMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={47} fill={colors.input} stroke={colors.border} strokeWidth={6} />
      <Circle r={25} fill="none" stroke={colors.accent} strokeWidth={8} />
      <Circle r={11} fill="none" stroke={colors.accent} strokeWidth={8} />
    </Svg>
  );
}
