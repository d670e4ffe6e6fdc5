import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function MenuRow({
  label,
  detail,
  icon,
  isDestructive,
  isDisabled,
  isSelected,
  onPress,
}: MenuRowProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && (
        <View style={[layout.center, styles.iconTile]}>
          <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />
        </View>
      )}
      <View style={layout.fill}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
        {detail ? (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark" />}
    </Touchable>
  );
}

export function MenuGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" variant="overline" color="muted">
          {title}
        </AppText>
      ) : null}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.separator}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  rows: { gap: 0, paddingVertical: 0 },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  iconTile: { width: 36, height: 36, borderRadius: radii.sm, backgroundColor: colors.accentTint },
});
