import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';

interface Fact {
  label: string;
  value: string | null | undefined;
}

/** Two columns of labelled values. Facts without a value are left out. */
export function FactGrid({ facts }: { facts: Fact[] }) {
  const cells = facts.flatMap(({ label, value }) =>
    value ? (
      <View key={label} style={styles.cell}>
        <AppText variant="overline" color="accent">
          {label}
        </AppText>
        <AppText>{value}</AppText>
      </View>
    ) : (
      []
    ),
  );
  return cells.length > 0 ? <View style={styles.grid}>{cells}</View> : null;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.md },
});
