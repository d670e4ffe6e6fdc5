import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { type ColorName, sansStyles, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  color?: ColorName;
  children: string;
}

/** A short status line with an icon. */
export function Notice({ icon, color = 'muted', children }: NoticeProps) {
  return (
    <View aria-live="polite" style={styles.notice}>
      <View style={styles.icon}>
        <Icon name={icon} size="sm" color={color} />
      </View>
      <AppText variant="secondary" color={color} style={layout.shrink}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm },
  icon: { height: sansStyles.secondary.lineHeight, justifyContent: 'center' },
});
