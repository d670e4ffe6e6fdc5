import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { AppText } from './AppText';

export function StatCard({ figure, caption }: { figure: string; caption: string }) {
  return (
    <View accessible style={styles.card}>
      <AppText variant="figure" color="accent" align="center">
        {figure}
      </AppText>
      <AppText variant="caption" color="muted" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '45%',
    padding: spacing.card,
    borderRadius: radii.panel,
    backgroundColor: colors.amberWash,
  },
});
