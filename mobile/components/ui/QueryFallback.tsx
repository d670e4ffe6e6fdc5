import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { getErrorCode } from '@/services/api/error-code';
import { EmptyState } from './EmptyState';

/** What to show in place of a query's data: its error with a retry button, or a spinner. */
export function QueryFallback({ query }: { query: Pick<UseQueryResult, 'error' | 'refetch'> }) {
  const { t } = useTranslation();
  if (!query.error)
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  const code = getErrorCode(query.error);
  return (
    <EmptyState
      icon={code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(`errors.${code}.title`)}
      message={t(`errors.${code}.message`)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.section } });
