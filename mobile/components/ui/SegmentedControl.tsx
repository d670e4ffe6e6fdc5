import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** For a filter below a control that switches sections. */
  isSubtle?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isSubtle = false,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              layout.center,
              styles.segment,
              isSelected && (isSubtle ? styles.subtleSelected : styles.selected),
            ]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected && !isSubtle ? 'onAccent' : 'accent'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    minWidth: sizes.touchTarget,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.accent },
  subtleSelected: { borderColor: colors.accent, backgroundColor: colors.input },
});
