import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function PressableCard({ style, ...touchableProps }: TouchableProps) {
  return <Touchable style={[styles.card, style]} {...touchableProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
