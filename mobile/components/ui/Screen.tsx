import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/layout';
import { colors, sizes, spacing } from '@/constants/theme';
import { goBack } from '@/services/navigation';
import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';

export interface ScreenProps {
  title: string;
  /** A tab's root screen has a larger title and no back button. */
  isRoot?: boolean;
  onBack?: () => void;
  action?: IconButtonProps;
  children?: ReactNode;
}

export function Screen({ title, isRoot = false, onBack = goBack, action, children }: ScreenProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.banner, { paddingTop: top + spacing.md }]}>
        <View style={styles.side}>
          {!isRoot && (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              color="onAccent"
              size="lg"
              onPress={onBack}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant={isRoot ? 'banner' : 'title'}
          color="onAccent"
          align="center"
          style={layout.fill}
        >
          {title}
        </AppText>
        <View style={styles.side}>{action && <IconButton color="onAccent" {...action} />}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.accent,
  },
  side: { width: sizes.touchTarget, minHeight: sizes.touchTarget },
});
