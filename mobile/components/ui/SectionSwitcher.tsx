import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { spacing } from '@/constants/theme';
import { type ChoiceProps, SegmentedControl } from './SegmentedControl';

/** The segmented control below a tab's banner. */
export function SectionSwitcher<Value>(choiceProps: ChoiceProps<Value>) {
  return (
    <View style={[layout.contentWidth, styles.container]}>
      <SegmentedControl {...choiceProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.list, paddingVertical: spacing.md },
});
