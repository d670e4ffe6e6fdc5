import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { layout } from '@/constants/layout';
import { colors, floatingShadow, radii, sizes, spacing } from '@/constants/theme';
import { useTabBarOffset } from '@/hooks/useBottomInset';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TABS = [
  { route: 'index', icon: 'home' },
  { route: 'journal', icon: 'book' },
  { route: 'explore', icon: 'map' },
  { route: 'community', icon: 'chatbubbles' },
  { route: 'profile', icon: 'person' },
] as const;

/** Fades out the content that scrolls behind the pill. */
function PageFade() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.fade]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="pageFade" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={0.6} stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#pageFade)" />
      </Svg>
    </View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarOffset();
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <PageFade />
      <View role="tablist" style={styles.pill}>
        {TABS.map(({ route, icon }) => {
          const isSelected = state.routes[state.index]?.name === route;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route, undefined, { merge: true })}
              style={[layout.center, styles.tab, isSelected && styles.selected]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              <AppText variant="tab" color={color}>
                {t(`tabs.${route}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.tabBarInset,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  pill: {
    ...floatingShadow,
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.tabBarMaxWidth,
    height: sizes.tabBar,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
  tab: { flexGrow: 1, minWidth: '18%', paddingHorizontal: 2, borderRadius: radii.pill },
  selected: { backgroundColor: colors.panel },
});
