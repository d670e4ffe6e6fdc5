import { calculateDistanceKm, type Shop } from '@kikicho/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { layout } from '@/constants/layout';
import { useShops } from '@/hooks/useDiscovery';
import { type ShopMode, useDistanceMode } from '@/hooks/useDistanceMode';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { PlaceFinder } from './PlaceFinder';
import { PrefectureFilter } from './PrefectureFilter';
import { SakeFilter } from './SakeFilter';

export function ShopFinder({ initialSakeId }: { initialSakeId?: string }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatPrefecture } = useFormatters();
  const [sakeId, setSakeId] = useState(initialSakeId);
  const [prefecture, setPrefecture] = useState<number>();
  const { mode, setMode, location, isDenied, isUnavailable } = useDistanceMode();
  const query = useShops({ sakeId, prefecture: mode === 'region' ? prefecture : undefined });

  const modes: ShopMode[] = isDenied ? ['region'] : ['distance', 'region'];
  const shops = (query.data ?? [])
    .map((shop) => ({ ...shop, distanceKm: location ? calculateDistanceKm(location, shop) : 0 }))
    .sort((a, b) => a.distanceKm - b.distanceKm);

  const renderStock = ({ lastSeen }: Shop) =>
    lastSeen !== null && (
      <Notice icon="checkmark-circle-outline" color="success">
        {t('shops.lastSeen', { date: formatDate(lastSeen) })}
      </Notice>
    );

  return (
    <PlaceFinder
      query={query}
      places={shops}
      userLocation={location}
      emptyState={{
        icon: 'storefront-outline',
        title: t('shops.emptyTitle'),
        message: t(sakeId || prefecture ? 'shops.noMatchMessage' : 'places.emptyMessage'),
      }}
      renderDetails={renderStock}
      renderSummary={(shop) => (
        <>
          <AppText variant="secondary" color="muted">
            {joinDetails([
              location ? formatDistance(shop.distanceKm) : formatPrefecture(shop.prefectureCode),
              shop.address,
            ])}
          </AppText>
          {renderStock(shop)}
        </>
      )}
    >
      <SegmentedControl
        isSubtle
        label={t('shops.mode')}
        options={modes.map((value) => ({ value, label: t(`shops.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {isDenied && <Notice icon="location-outline">{t('shops.locationDenied')}</Notice>}
      {isUnavailable && (
        <Notice icon="location-outline" color="caution">
          {t('places.locationUnavailable')}
        </Notice>
      )}
      <View style={layout.wrappingRow}>
        <SakeFilter sakeId={sakeId} onChange={setSakeId} />
        {mode === 'region' && <PrefectureFilter value={prefecture} onChange={setPrefecture} />}
      </View>
    </PlaceFinder>
  );
}
