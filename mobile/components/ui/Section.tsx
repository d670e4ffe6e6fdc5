import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { colors, radii, spacing } from '@/constants/theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Draws the section on a panel, as in forms. */
  isPanel?: boolean;
  children: ReactNode;
}

export function Section({ title, isPanel = false, children }: SectionProps) {
  return (
    <View style={isPanel ? styles.panel : layout.column}>
      <View style={layout.tightColumn}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <View style={styles.rule} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.list,
    padding: spacing.list,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  rule: { width: 36, height: 2, backgroundColor: colors.amber },
});
