import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/constants/theme';

export function FatalError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('app.fatalTitle')}
        message={t('app.fatalMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.page } });
