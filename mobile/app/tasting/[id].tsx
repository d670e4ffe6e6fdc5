import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TastingDetail } from '@/components/tasting/TastingDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useEntry } from '@/hooks/useEntries';

export default function TastingRoute() {
  const { t } = useTranslation();
  const query = useEntry('tasting', useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('tasting.title')} query={query}>
      {(entry) => <TastingDetail entry={entry} />}
    </QueryScreen>
  );
}
