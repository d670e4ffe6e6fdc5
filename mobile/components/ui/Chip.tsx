import { StyleSheet } from 'react-native';
import { layout } from '@/constants/layout';
import { colors, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected = false, ...touchableProps }: ChipProps) {
  const color = isSelected ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      <AppText variant="secondary" color={color} style={layout.shrink}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size="sm" color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
