import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={[layout.center, styles.container]}>
      <Icon name={icon} size="xl" />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" color="muted" align="center">
        {message}
      </AppText>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.sm, padding: spacing.section },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.section },
});
