import { StyleSheet } from 'react-native';
import { type ColorName, colors, radii, spacing } from '@/constants/theme';
import { AppText } from './AppText';

export function Badge({ label, color = 'accent' }: { label: string; color?: ColorName }) {
  return (
    <AppText variant="caption" color={color} style={[styles.badge, { borderColor: colors[color] }]}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
});
