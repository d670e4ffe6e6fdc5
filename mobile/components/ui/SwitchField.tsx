import { Platform, StyleSheet, Switch, View } from 'react-native';
import { layout } from '@/constants/layout';
import { colors, sizes } from '@/constants/theme';
import { AppText } from './AppText';

interface SwitchFieldProps {
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchField({ label, value, isDisabled, onChange }: SwitchFieldProps) {
  return (
    <View style={[layout.row, styles.row]}>
      <AppText aria-hidden style={layout.fill}>
        {label}
      </AppText>
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        thumbColor={colors.onAccent}
        trackColor={{ true: colors.accent, false: colors.controlBorder }}
        ios_backgroundColor={colors.controlBorder}
        {...Platform.select({ web: { activeThumbColor: colors.onAccent } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
