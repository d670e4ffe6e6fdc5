import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SakeSummary } from '@/components/sake/SakeSummary';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/useFormatters';
import { useDailyPick, usePicks } from '@/hooks/usePicks';
import { useSakeNavigation } from '@/hooks/useSake';
import { DailyPickCard } from './DailyPickCard';

export function HomePicks() {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const openSake = useSakeNavigation();
  const { dailyPick, remoteQuery } = useDailyPick();
  const { basis = 'popular', picks = [] } = usePicks() ?? {};

  if (!dailyPick) {
    if (!remoteQuery.isSuccess) return <QueryFallback query={remoteQuery} />;
    return (
      <EmptyState
        icon="sparkles-outline"
        title={t('home.noPicksTitle')}
        message={t('home.noPicksMessage')}
      />
    );
  }
  return (
    <>
      <Section title={t('home.dailyPick')}>
        <DailyPickCard sake={dailyPick} onPress={() => openSake(dailyPick)} />
      </Section>
      {picks.length > 0 && (
        <Section title={t(`home.picks.${basis}`)}>
          {basis === 'popular' && (
            <AppText variant="secondary" color="muted">
              {t('home.popularHint')}
            </AppText>
          )}
          {picks.map((sake) => (
            <PressableCard key={sake.id} testID="pick" onPress={() => openSake(sake)}>
              <SakeSummary sake={sake} photoStyle={styles.photo}>
                <AppText variant="secondary">{formatText(sake.description)}</AppText>
              </SakeSummary>
            </PressableCard>
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: 84, height: 120 } });
