import { type Flavor, FLAVOR_AXES, MAX_AXIS_VALUE } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SliderTrack } from '@/components/ui/SliderTrack';
import { layout } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';

interface FlavorBarsProps {
  flavor: Flavor;
  /** Makes the bars sliders. */
  onChange?: (changes: Partial<Flavor>) => void;
}

export function FlavorBars({ flavor, onChange }: FlavorBarsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return FLAVOR_AXES.map((axis) => {
    const label = t(`flavor.${axis}.name`);
    const bar = (
      <View style={layout.tightColumn}>
        <View style={styles.ends}>
          <AppText variant="label">{label}</AppText>
          <AppText
            variant="name"
            color="accent"
          >{`${formatNumber(flavor[axis])}/${MAX_AXIS_VALUE}`}</AppText>
        </View>
        <ProgressBar fraction={flavor[axis] / MAX_AXIS_VALUE} hasThumb={onChange !== undefined} />
        <View style={styles.ends}>
          <AppText variant="caption" color="muted">
            {t(`flavor.${axis}.low`)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t(`flavor.${axis}.high`)}
          </AppText>
        </View>
      </View>
    );
    return onChange ? (
      <SliderTrack
        key={axis}
        label={label}
        value={flavor[axis]}
        step={1}
        max={MAX_AXIS_VALUE}
        onChange={(value) => onChange({ [axis]: value })}
      >
        {bar}
      </SliderTrack>
    ) : (
      <View key={axis} accessible>
        {bar}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
