import { PREFECTURES } from '@kikicho/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { layout } from '@/constants/layout';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrefectureCounts } from '@/hooks/useStatistics';
import { joinDetails } from '@/i18n/formatters';
import { JapanMap } from './JapanMap';
import { PrefectureSheet } from './PrefectureSheet';

export function PrefectureProgress() {
  const { t } = useTranslation();
  const { prefectureOptions } = useFormatters();
  const query = usePrefectureCounts();
  const [selectedCode, setSelectedCode] = useState<number>();
  const sakeCounts = query.data;
  if (!sakeCounts) return <QueryFallback query={query} />;

  return (
    <View style={layout.column}>
      <Card>
        <JapanMap isLogged={(code) => sakeCounts.has(code)} onSelect={setSelectedCode} />
        <View accessible style={styles.total}>
          <AppText
            variant="figure"
            color="accent"
          >{`${sakeCounts.size}/${PREFECTURES.length}`}</AppText>
          <AppText variant="caption" color="muted">
            {t('profile.prefectures')}
          </AppText>
        </View>
      </Card>
      <AppText variant="secondary" color="muted">
        {t('profile.mapHint')}
      </AppText>
      <View style={layout.wrappingRow}>
        {prefectureOptions.map(({ value, label }) => (
          <Chip
            key={value}
            label={joinDetails([label, sakeCounts.get(value)?.toString()])}
            isSelected={sakeCounts.has(value)}
            onPress={() => setSelectedCode(value)}
          />
        ))}
      </View>
      {selectedCode !== undefined && (
        <PrefectureSheet prefectureCode={selectedCode} onClose={() => setSelectedCode(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { position: 'absolute', top: spacing.card, left: spacing.detail },
});
