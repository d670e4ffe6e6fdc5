import { MIN_TASTINGS_FOR_PROFILE, PREFECTURES } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAddSakeSheet } from '@/components/sake/AddSakeSheet';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { StatCard } from '@/components/ui/StatCard';
import { layout } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrefectureCounts, useTasteProfile } from '@/hooks/useStatistics';
import { FlavorRadar } from './FlavorRadar';
import { ShareRanking } from './ShareRanking';

export function TasteProfileView() {
  const { t } = useTranslation();
  const { formatGrade, formatNumber, formatPrefecture } = useFormatters();
  const openAddSakeSheet = useAddSakeSheet();
  const query = useTasteProfile();
  const prefectureCount = usePrefectureCounts().data?.size ?? 0;
  if (!query.data) return <QueryFallback query={query} />;

  const { tastingCount, meanFlavor, regionShares, gradeShares } = query.data;
  return (
    <>
      <View style={[layout.wrappingRow, layout.stretch]}>
        <StatCard figure={formatNumber(tastingCount)} caption={t('profile.tastings')} />
        <StatCard
          figure={`${prefectureCount}/${PREFECTURES.length}`}
          caption={t('profile.prefectures')}
        />
      </View>
      {tastingCount < MIN_TASTINGS_FOR_PROFILE ? (
        <EmptyState
          icon="analytics-outline"
          title={t('profile.lockedTitle')}
          message={t('profile.lockedMessage')}
          action={{ label: t('add.title'), onPress: openAddSakeSheet }}
        />
      ) : (
        <>
          <Section title={t('profile.flavor')}>
            <Card>
              <FlavorRadar flavor={meanFlavor} />
            </Card>
          </Section>
          <ShareRanking
            title={t('profile.topRegions')}
            shares={regionShares}
            formatKey={formatPrefecture}
          />
          <ShareRanking
            title={t('profile.topGrades')}
            shares={gradeShares}
            formatKey={formatGrade}
          />
        </>
      )}
    </>
  );
}
