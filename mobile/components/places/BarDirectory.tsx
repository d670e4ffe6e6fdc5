import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { FactGrid } from '@/components/ui/FactGrid';
import { layout } from '@/constants/layout';
import { useBars } from '@/hooks/useDiscovery';
import { useFormatters } from '@/hooks/useFormatters';
import { PlaceFinder } from './PlaceFinder';
import { PrefectureFilter } from './PrefectureFilter';

export function BarDirectory() {
  const { t } = useTranslation();
  const { formatText, formatPrefecture } = useFormatters();
  const [prefecture, setPrefecture] = useState<number>();
  const [rare, setRare] = useState(false);
  const query = useBars({ prefecture, rare });

  return (
    <PlaceFinder
      query={query}
      places={query.data ?? []}
      emptyState={{
        icon: 'wine-outline',
        title: t('bars.emptyTitle'),
        message: t(rare || prefecture ? 'bars.noMatchMessage' : 'places.emptyMessage'),
      }}
      renderSummary={(bar) => (
        <>
          <View style={layout.wrappingRow}>
            <AppText variant="secondary" color="muted">
              {formatPrefecture(bar.prefectureCode)}
            </AppText>
            {bar.rareBottles.length > 0 && <Badge label={t('bars.rareStock')} color="caution" />}
          </View>
          <AppText variant="secondary">{formatText(bar.vibe)}</AppText>
        </>
      )}
      renderDetails={(bar) => (
        <FactGrid
          facts={[
            { label: t('bars.atmosphere'), value: formatText(bar.vibe) },
            { label: t('bars.rareBottles'), value: bar.rareBottles.join('\n') },
          ]}
        />
      )}
    >
      <View style={layout.wrappingRow}>
        <PrefectureFilter value={prefecture} onChange={setPrefecture} />
        <Chip
          role="checkbox"
          aria-checked={rare}
          isSelected={rare}
          icon={rare ? 'checkmark' : undefined}
          label={t('bars.rareStock')}
          onPress={() => setRare(!rare)}
        />
      </View>
    </PlaceFinder>
  );
}
