import { PREFECTURES } from '@kikicho/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import shapes from '@/assets/prefecture-shapes.json';
import { colors, radii } from '@/constants/theme';
import { findPrefectureAt } from './prefecture-hit-test';

interface JapanMapProps {
  isLogged: (prefectureCode: number) => boolean;
  onSelect: (prefectureCode: number | undefined) => void;
}

/** Hidden from screen readers, which use the list of prefectures below it. */
export function JapanMap({ isLogged, onSelect }: JapanMapProps) {
  const [scale, setScale] = useState(1);
  const tap = Gesture.Tap()
    .maxDistance(8)
    .runOnJS(true)
    .onStart(({ x, y }) => onSelect(findPrefectureAt({ x: x / scale, y: y / scale })));
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        aria-hidden
        style={styles.map}
        onLayout={(event) => setScale(event.nativeEvent.layout.width / shapes.width)}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${shapes.width} ${shapes.height}`}>
          <Rect
            {...shapes.okinawaInset}
            rx={radii.sm}
            fill={colors.page}
            stroke={colors.controlBorder}
            strokeWidth={0.6}
          />
          {PREFECTURES.map(({ code }, index) => (
            <Path
              key={code}
              testID={`prefecture-${code}`}
              d={shapes.paths[index]}
              fill={isLogged(code) ? colors.accent : colors.border}
              stroke={colors.controlBorder}
              strokeWidth={0.4}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ map: { aspectRatio: shapes.width / shapes.height } });
