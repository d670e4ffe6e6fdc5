import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SheetHandle } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { layout } from '@/constants/layout';
import { colors, floatingShadow, radii, spacing } from '@/constants/theme';
import { useServices } from '@/context/services';
import type { PlaceMapProps } from '@/services/device/adapters';

const MAP_SCREEN_FRACTION = 0.28;

/** A map behind a bottom sheet that expands by drag or tap. Without a map, only the content shows. */
export function MapSheet({ children, ...mapProps }: PlaceMapProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const { PlaceMap } = useServices().device;
  const mapHeight = useWindowDimensions().height * MAP_SCREEN_FRACTION;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!PlaceMap) return children;

  const drag = Gesture.Pan()
    .activeOffsetY([-8, 8])
    .runOnJS(true)
    .onEnd(({ translationY }) => setIsExpanded(translationY < 0));
  return (
    <View style={layout.fill}>
      <View aria-hidden={isExpanded} style={[styles.map, { height: mapHeight + radii.sheet }]}>
        <PlaceMap {...mapProps} />
      </View>
      <Animated.View
        style={[
          styles.sheet,
          {
            marginTop: isExpanded ? 0 : mapHeight,
            transitionProperty: 'marginTop',
            transitionDuration: 200,
          },
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <Touchable
              aria-label={t(isExpanded ? 'places.showMap' : 'places.expandList')}
              hitSlop={spacing.md}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.handleArea}
            >
              <SheetHandle />
            </Touchable>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', top: 0, left: 0, right: 0 },
  sheet: {
    ...floatingShadow,
    flex: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  handleArea: { height: 26 },
});
