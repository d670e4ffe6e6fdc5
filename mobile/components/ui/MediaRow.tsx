import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { layout } from '@/constants/layout';

// Above this, the space beside the picture is too narrow for a long word.
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.25;

/** A picture with text beside it, or below it when the system text size is large. */
export function MediaRow({ picture, children }: { picture: ReactNode; children: ReactNode }) {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={isStacked ? layout.column : layout.topRow}>
      {picture}
      <View style={[layout.tightColumn, !isStacked && layout.fill]}>{children}</View>
    </View>
  );
}
