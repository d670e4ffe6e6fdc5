import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LanguageMenu } from '@/components/settings/LanguageMenu';
import { AppMark } from '@/components/ui/AppMark';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { layout } from '@/constants/layout';
import { colors, spacing } from '@/constants/theme';
import { useOnboardingCompletion } from '@/hooks/useAccount';

export function Onboarding() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const completeOnboarding = useOnboardingCompletion();
  return (
    <ScrollView bounces={false} contentContainerStyle={layout.grow}>
      <View style={[layout.center, styles.hero, { paddingTop: top + spacing.section }]}>
        <AppMark size={96} />
        <AppText role="heading" variant="figure" color="onAccent">
          {t('app.name')}
        </AppText>
        <AppText color="onAccent" align="center">
          {t('onboarding.tagline')}
        </AppText>
      </View>
      <View
        style={[layout.contentWidth, styles.choices, { paddingBottom: bottom + spacing.detail }]}
      >
        <LanguageMenu />
        <Button label={t('account.signIn')} onPress={() => router.push('/sign-in')} />
        <Button
          variant="secondary"
          label={t('onboarding.continueAsGuest')}
          onPress={completeOnboarding}
        />
        <AppText variant="caption" color="muted" align="center">
          {t('onboarding.guestHint')}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.sm, padding: spacing.section, backgroundColor: colors.accent },
  choices: { gap: spacing.md, padding: spacing.detail },
});
