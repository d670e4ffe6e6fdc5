import { type Flavor, FLAVOR_AXES, MAX_AXIS_VALUE } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { layout } from '@/constants/layout';
import { colors } from '@/constants/theme';

const SIZE = { width: 280, height: 236 };
const CENTER = { x: SIZE.width / 2, y: 128 };
const RADIUS = 76;
const LABEL = { width: 76, height: 44, distance: 1.42 * MAX_AXIS_VALUE };
const GRID_LEVELS = [1, 2, 3, 4, 5];

function getAxisPoint(axisIndex: number, value: number) {
  const angle = (2 * Math.PI * axisIndex) / FLAVOR_AXES.length;
  const distance = (RADIUS * value) / MAX_AXIS_VALUE;
  return { x: CENTER.x + distance * Math.sin(angle), y: CENTER.y - distance * Math.cos(angle) };
}

const getRingPoints = (value: number) => FLAVOR_AXES.map((_, index) => getAxisPoint(index, value));
const formatPoints = (points: { x: number; y: number }[]) =>
  points.map(({ x, y }) => `${x},${y}`).join(' ');

export function FlavorRadar({ flavor }: { flavor: Flavor }) {
  const { t } = useTranslation();
  const valuePoints = FLAVOR_AXES.map((axis, index) => getAxisPoint(index, flavor[axis]));
  return (
    <View style={styles.chart}>
      <Svg {...SIZE}>
        {GRID_LEVELS.map((level) => (
          <Polygon
            key={level}
            points={formatPoints(getRingPoints(level))}
            fill="none"
            stroke={colors.border}
          />
        ))}
        {getRingPoints(MAX_AXIS_VALUE).map(({ x, y }, index) => (
          <Line key={index} x1={CENTER.x} y1={CENTER.y} x2={x} y2={y} stroke={colors.border} />
        ))}
        <Polygon
          points={formatPoints(valuePoints)}
          fill={colors.accentFill}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {valuePoints.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.amber} stroke={colors.accent} />
        ))}
      </Svg>
      {FLAVOR_AXES.map((axis, index) => {
        const { x, y } = getAxisPoint(index, LABEL.distance);
        return (
          <View
            key={axis}
            accessible
            style={[
              layout.center,
              styles.label,
              { left: x - LABEL.width / 2, top: y - LABEL.height / 2 },
            ]}
          >
            <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.1}>
              {t(`flavor.${axis}.name`)}
            </AppText>
            <AppText variant="name" color="accent" maxFontSizeMultiplier={1.1}>
              {flavor[axis].toFixed(1)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { ...SIZE, alignSelf: 'center' },
  label: { position: 'absolute', width: LABEL.width, height: LABEL.height },
});
