import { StyleSheet } from 'react-native';
import { colors, floatingShadow, radii, sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { IconButton } from './IconButton';

export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const bottom = useBottomInset() + spacing.md;
  return (
    <IconButton
      icon="add"
      size="lg"
      color="onAccent"
      label={label}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    ...floatingShadow,
    position: 'absolute',
    right: sizes.tabBarInset,
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
